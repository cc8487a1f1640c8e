import { refusalOf } from '@giaplai/client/certificates/signing';
import type { SigningRequest } from '@giaplai/core/certificates/endpoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { Text } from '@/components/Text';
import { Verdict } from '@/components/Verdict';
import type { Action } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';

export function EndedStep({
  request,
  dismiss,
}: {
  request: SigningRequest;
  dismiss: Action;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { stage, provider, providerMessage } = request;
  const ending = stage === 'refused' || stage === 'timed_out' ? stage : 'failed';
  return (
    <>
      <Verdict
        tone={ending === 'failed' ? 'error' : 'warning'}
        icon={ending === 'timed_out' ? 'time' : undefined}
        title={t(`certificate.${ending}`)}
      />
      <Text tone="secondary" centered>
        {format.error(refusalOf(request))}
      </Text>
      {!!providerMessage && (
        <Card>
          <CardRow label={t('certificate.fromProvider', { provider })} value={providerMessage} />
        </Card>
      )}
      <ActionButton action={dismiss} label={t('common.retry')} />
    </>
  );
}
