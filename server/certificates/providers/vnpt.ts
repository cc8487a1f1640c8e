import type { Adapter } from './adapter';
import { decision769Adapter } from './decision-769';
import type { SettingsOf } from './settings';
import type { Wire } from './wire';

/** SmartCA's "sp769" v1, in which the signer confirms in VNPT's app. Its v2 would need their password. */
export function vnptAdapter(settings: SettingsOf<'vnpt'>, wire: Wire): Adapter {
  return decision769Adapter(
    {
      ...settings,
      certificatesPath: '/v1/credentials/get_certificate',
      signPath: '/v1/signatures/sign',
      statusPath: '/v1/signatures/sign/{id}/status',
      digestEncoding: 'hex',
      fileOptions: 'flat',
    },
    wire,
  );
}
