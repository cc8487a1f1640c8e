import { phoneEndpoints as endpoints } from '@giaplai/core/identity/phone';
import { openRoute, route } from '../http/route';
import type { Subject } from '../subject';
import { confirmPhone, sendPhoneCode, setPhone } from './phone';
import { sendSignInCode, signInCodeJob } from './sign-in';

export const sms: Subject = {
  routes: [
    openRoute(endpoints.offer, async ({ services }) => ({ isOffered: services.sms !== undefined })),
    route(endpoints.sendCode, (call) => sendPhoneCode(call).then(() => ({}))),
    route(endpoints.confirm, confirmPhone),
    route(endpoints.remove, ({ services, user }) => setPhone(services, user.id, null)),
    openRoute(endpoints.sendSignInCode, (call) => sendSignInCode(call).then(() => ({}))),
  ],
  jobs: [signInCodeJob],
};
