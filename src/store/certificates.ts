import { checkSignature } from '@giaplai/client/certificates/check-signature';
import type { OutputOf } from '@giaplai/core/api/endpoint';
import { certificateEndpoints, type SigningRequest } from '@giaplai/core/certificates/endpoints';
import { isUnderWay } from '@giaplai/core/certificates/hand-off';
import type { Signature } from '@giaplai/core/contracts/records/signature';
import type { Statement } from '@giaplai/core/contracts/statements';
import type { CertificateFindings } from '@giaplai/core/verification/check-certificate';
import { useAppDispatch } from './hooks';
import { serverApi } from './server-api';

export type CertificateMethods = OutputOf<typeof certificateEndpoints.methods>;

const POLL_MS = 1500;

const certificatesApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    certificateMethods: build.query<CertificateMethods, undefined>({
      query: () => (device) => device.api.call(certificateEndpoints.methods, {}),
    }),
    signingRequest: build.query<{ request: SigningRequest | null }, string>({
      keepUnusedDataFor: 0,
      query: (contractId) => (device) =>
        device.api.call(certificateEndpoints.latestRequest, { contractId }),
    }),
    signatureCheck: build.query<
      CertificateFindings,
      { statement: Statement; signature: Signature }
    >({
      keepUnusedDataFor: 0,
      query:
        ({ statement, signature }) =>
        (device) =>
          checkSignature(device, statement, signature),
    }),
  }),
});

export const { useCertificateMethodsQuery, useSignatureCheckQuery } = certificatesApi;

/** The server holds the request, so it is found again after the app has been left or closed. */
export function useLatestRequest(
  contractId: string,
): [SigningRequest | null, (request: SigningRequest) => void] {
  const dispatch = useAppDispatch();
  const { useQueryState, useQuerySubscription } = certificatesApi.endpoints.signingRequest;
  const latest = useQueryState(contractId).currentData?.request ?? null;
  useQuerySubscription(contractId, {
    pollingInterval: latest && isUnderWay(latest.stage) ? POLL_MS : 0,
  });
  return [
    latest,
    (request) =>
      dispatch(
        certificatesApi.util.upsertQueryEntries([
          { endpointName: 'signingRequest', arg: contractId, value: { request } },
        ]),
      ),
  ];
}
