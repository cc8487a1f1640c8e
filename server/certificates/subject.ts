import { certificateEndpoints as endpoints } from '@giaplai/core/certificates/endpoints';
import { openRoute, route } from '../http/route';
import type { Subject } from '../subject';
import { stopErrands } from './errands';
import { handOffRoutes } from './hand-off';
import { cancelRequest, confirmHandOff, showLatestRequest, startHandOff } from './own-request';
import { findRemoteCertificates, sendProviderOtp } from './remote-keys';
import { pollProviderJob, startRemoteSigning } from './remote-signing';
import { oldRequestsJob } from './requests';
import { checkCertificateCommand } from './trust/check-command';
import { trustCommands } from './trust/commands';
import { rootsIn } from './trust/trust-list';

/** Until a root is trusted no certificate could pass, so nothing is offered. */
const methods = route(endpoints.methods, async ({ services: { pki, signingProviders } }) => {
  const hasRoots = rootsIn(await pki.trustList()).signing.length > 0;
  const providers = signingProviders.map(({ id, name, accountKind, needsPassword }) => ({
    id,
    name,
    accountKind,
    needsPassword,
  }));
  return { providers: hasRoots ? providers : [], usbToken: hasRoots };
});

export const certificates: Subject = {
  routes: [
    methods,
    openRoute(endpoints.trustedRoots, async ({ services }) =>
      rootsIn(await services.pki.trustList()),
    ),
    // Not even a keyed hash of a provider password is kept.
    route(endpoints.find, findRemoteCertificates, { onRepeat: 'run' }),
    route(endpoints.sendOtp, sendProviderOtp),
    route(endpoints.signRemotely, startRemoteSigning),
    route(endpoints.handOff, startHandOff, { onRepeat: 'run' }),
    route(endpoints.latestRequest, showLatestRequest),
    route(endpoints.confirm, confirmHandOff, { onRepeat: 'run' }),
    route(endpoints.cancel, cancelRequest, { onRepeat: 'run' }),
    ...handOffRoutes,
  ],
  jobs: [pollProviderJob, oldRequestsJob],
  adminCommands: [...trustCommands, checkCertificateCommand],
  async start(services) {
    await services.pki.demandReady?.();
    return () => stopErrands(services);
  },
};
