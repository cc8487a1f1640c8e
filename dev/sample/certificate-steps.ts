import { confirmHandOff, startHandOff } from '@giaplai/client/certificates/signing';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import type { Device } from '@giaplai/client/device';
import type { SigningTarget } from '@giaplai/client/signing/signable';
import { certificateEndpoints } from '@giaplai/core/certificates/endpoints';
import { handOffEndpoints } from '@giaplai/core/certificates/hand-off';
import type { SignatureScheme } from '@giaplai/core/certificates/scheme';
import { digestsToSign } from '@giaplai/core/certificates/to-sign';
import { currentVersion, personOf } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { base64 } from '@scure/base';
import { testAuthority, type TestCertificate } from '../certificates/authority';
import { madeUpIdNumber } from '../identity/made-up-holder';

interface TokenSketch {
  target?: SigningTarget;
  /** By default a good one of the signer's own. */
  certificate?: TestCertificate;
  scheme?: SignatureScheme;
}

/** Plays the phone and the companion up to the PIN. What it returns enters that, and signs. */
export async function readyToken(
  signer: Device,
  state: ContractState,
  sketch: TokenSketch = {},
): Promise<() => Promise<ContractState>> {
  const { api, user } = signer;
  const contractId = state.contract.id;
  const name = personOf(state, user.id)?.fullName ?? user.email;
  const {
    target = { versionId: currentVersion(state).id },
    certificate = testAuthority.issue({ name, idNumber: madeUpIdNumber(user.email) }),
    scheme = certificate.privateKey.asymmetricKeyType === 'ec' ? 'ecdsa' : 'rsa-pkcs1',
  } = sketch;

  const started = await startHandOff(signer, state, target);
  const { ticket, bodySha256 } = await api.call(handOffEndpoints.open, {
    code: started.code ?? '',
  });
  await api.call(handOffEndpoints.choose, {
    ticket,
    scheme,
    certificate: base64.encode(certificate.der),
    chain: certificate.chain.map((der) => base64.encode(der)),
  });
  const { request } = await api.call(certificateEndpoints.latestRequest, { contractId });
  await confirmHandOff(signer, state, { ...started, ...request });
  const { toSign } = await api.call(handOffEndpoints.progress, { ticket });
  refuseUnless(toSign, 'signing_request_over');

  return async () => {
    const digests = digestsToSign({ ...toSign, bodySha256, certificate: certificate.der });
    const signatures = digests.map((digest) =>
      base64.encode(certificate.signDigest(digest, scheme)),
    );
    await api.call(handOffEndpoints.submit, { ticket, signatures });
    return fetchContract(signer, contractId);
  };
}

export async function signWithCertificate(
  signer: Device,
  state: ContractState,
  sketch?: TokenSketch,
): Promise<ContractState> {
  return (await readyToken(signer, state, sketch))();
}
