import type { KycSession } from '@giaplai/core/identity/session';

export const kycSession: KycSession = {
  id: '7d0c1f0e-5b1a-4c59-9d53-0a4f6f1e2b01',
  userId: '7d0c1f0e-5b1a-4c59-9d53-0a4f6f1e2b02',
  method: 'ekyc',
  docFrontRef: null,
  docBackRef: null,
  selfieRef: null,
  providerRef: 'memory',
  status: 'pending',
  awaiting: 'checks',
  reason: null,
  note: null,
  createdAt: '2027-01-08T03:00:00.000Z',
  decidedAt: null,
};
