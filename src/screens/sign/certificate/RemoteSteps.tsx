import { findCertificates, signRemotely } from '@giaplai/client/certificates/signing';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import type { OfferedProvider, RemoteCertificate } from '@giaplai/core/certificates/endpoints';
import { useState, type ReactNode } from 'react';
import { useDevice } from '@/contexts/SessionContext';
import { useContractChange } from '@/store/contracts';
import { AccountStep } from './AccountStep';
import { CertificatesStep } from './CertificatesStep';
import type { StepProps } from './step';

export function RemoteSteps({
  state,
  target,
  provider,
  onStarted,
  onBack,
}: StepProps & { provider: OfferedProvider; onBack(): void }): ReactNode {
  const device = useDevice();
  const change = useContractChange();
  const [found, setFound] = useState<RemoteCertificate[] | null>(null);
  if (!found) {
    return (
      <AccountStep
        provider={provider}
        onFind={async (login) => setFound(await findCertificates(device, state, target, login))}
        onBack={onBack}
      />
    );
  }
  return (
    <CertificatesStep
      provider={provider.name}
      certificates={found}
      onSign={async (certificate, secrets) => {
        // The PDF must hold a signature that came a moment ago.
        const latest = await change(() => fetchContract(device, state.contract.id));
        onStarted(await signRemotely(device, latest, target, certificate, secrets));
      }}
      onBack={() => setFound(null)}
    />
  );
}
