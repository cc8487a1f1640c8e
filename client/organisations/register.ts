import type { InputOf } from '@giaplai/core/api/endpoint';
import type { Language } from '@giaplai/core/language';
import { organisationEndpoints } from '@giaplai/core/organisations/endpoints';
import { allPages } from '../api/all-pages';
import type { Device } from '../device';
import { registerCsv } from '../export/register';

export type RegisterFilter = Pick<
  InputOf<typeof organisationEndpoints.register>,
  'organisationId' | 'group'
>;

export async function exportRegister(
  { api }: Device,
  filter: RegisterFilter,
  language: Language,
): Promise<Uint8Array> {
  const entries = await allPages((page) =>
    api.call(organisationEndpoints.register, { ...filter, ...page }),
  );
  return registerCsv(entries, language, [
    {
      vi: 'Người đại diện',
      en: 'Representatives',
      cell: ({ representatives }) => representatives.join(' | '),
    },
    { vi: 'Mã tham chiếu', en: 'External reference', cell: ({ externalRef }) => externalRef },
  ]);
}
