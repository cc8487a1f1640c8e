import { signingEndpoints } from '@giaplai/core/signing/endpoints';
import { route } from '../http/route';
import type { Subject } from '../subject';
import { expiredCodesJob } from './codes';
import { signingLockOf } from './lock';
import { sendSigningCode } from './send-code';
import { signElectronically } from './sign-electronically';

export const signing: Subject = {
  routes: [
    route(signingEndpoints.lock, ({ services, user }) => signingLockOf(services, user.id)),
    route(signingEndpoints.sendCode, sendSigningCode),
    route(signingEndpoints.signElectronically, signElectronically, { onRepeat: 'run' }),
  ],
  jobs: [expiredCodesJob],
};
