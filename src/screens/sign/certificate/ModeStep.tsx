import { startHandOff } from '@giaplai/client/certificates/signing';
import type { OfferedProvider } from '@giaplai/core/certificates/endpoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useDevice } from '@/contexts/SessionContext';
import { useAction } from '@/hooks/use-action';
import type { CertificateMethods } from '@/store/certificates';
import type { StepProps } from './step';

interface ModeStepProps extends StepProps {
  methods: CertificateMethods;
  onProvider(provider: OfferedProvider): void;
}

export function ModeStep({
  state,
  target,
  methods,
  onProvider,
  onStarted,
}: ModeStepProps): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const handOff = useAction(async () => onStarted(await startHandOff(device, state, target)));
  return (
    <>
      <Text variant="note" tone="secondary">
        {t('certificate.disclosure')}
      </Text>
      {methods.providers.length > 0 && (
        <ListGroup title={t('certificate.remote')}>
          {methods.providers.map((provider) => (
            <ListRow
              key={provider.id}
              icon="cloud-outline"
              label={provider.name}
              onPress={() => onProvider(provider)}
            />
          ))}
        </ListGroup>
      )}
      {methods.usbToken && (
        <ListGroup title={t('certificate.token')}>
          <ListRow
            icon="desktop-outline"
            label={t('certificate.withToken')}
            detail={t('certificate.withTokenHint')}
            disabled={handOff.busy}
            onPress={handOff.run}
          />
        </ListGroup>
      )}
      <ActionError action={handOff} />
    </>
  );
}
