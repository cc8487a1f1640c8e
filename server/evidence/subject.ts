import { evidenceEndpoints } from '@giaplai/core/evidence/endpoints';
import { openRoute } from '../http/route';
import type { Subject } from '../subject';

export const evidence: Subject = {
  routes: [
    openRoute(evidenceEndpoints.system, async ({ services }) => ({
      url: services.publicUrl,
      operator: services.identity.controller,
      contact: services.identity.controllerContact ?? null,
    })),
  ],
};
