import { contractEndpoints } from '@giaplai/core/contracts/endpoints';
import type { Member } from '@giaplai/core/evidence/layout';
import type { Language } from '@giaplai/core/language';
import { noticeEndpoints } from '@giaplai/core/notices/endpoints';
import { privacyEndpoints } from '@giaplai/core/privacy/endpoints';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import pMap from 'p-map';
import { allPages } from '../api/all-pages';
import type { Device } from '../device';
import { registerCsv } from '../export/register';

const asJson = (value: unknown): Uint8Array => utf8ToBytes(JSON.stringify(value, null, 2));

/** The files of "Download my data", ready to be zipped. */
export async function collectPersonalData({ api }: Device, language: Language): Promise<Member[]> {
  const [data, contracts, notices] = await Promise.all([
    api.call(privacyEndpoints.data, {}),
    allPages((page) => api.call(contractEndpoints.list, page)),
    allPages((page) => api.call(noticeEndpoints.list, page)),
  ]);
  const pictures = await pMap(
    data.identityChecks.flatMap((check, index) =>
      check.pictures.map(({ id, kind }) => ({
        captureId: id,
        path: `identity/${index + 1}-${kind}.jpg`,
      })),
    ),
    async ({ captureId, path }): Promise<Member> => [
      path,
      await api.call(privacyEndpoints.picture, { captureId }),
    ],
    { concurrency: 2 },
  );
  return [
    ['account.json', asJson(data)],
    ['contracts.csv', registerCsv(contracts, language)],
    ['notices.json', asJson(notices)],
    ...pictures,
  ];
}
