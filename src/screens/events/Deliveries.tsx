import { nameOf } from '@giaplai/core/contracts/lookups';
import type { ContractEvent } from '@giaplai/core/contracts/records/event';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { Delivery } from '@giaplai/core/notices/notice';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { Column } from '@/components/Stack';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/use-format';
import { OpeningError } from '@/screens/contract/OpeningError';
import { useDeliveries } from '@/store/notices';

function Receipt({ state, delivery }: { state: ContractState; delivery: Delivery }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { recipientEmail, availableAt, mailStatus, mailedAt, openedAt } = delivery;
  const recipient = state.parties.findLast(({ inviteEmail }) => inviteEmail === recipientEmail);
  return (
    <Column gap="xs">
      <Text variant="value">{recipient ? nameOf(state, recipient) : recipientEmail}</Text>
      <Text variant="note" tone="secondary">
        {availableAt
          ? t('events.available', { time: format.dateTime(availableAt) })
          : t('events.unavailable')}
      </Text>
      <Text variant="note" tone={mailStatus === 'failed' ? 'error' : 'secondary'}>
        {t(`events.mail_${mailStatus}`, { time: mailedAt && format.dateTime(mailedAt) })}
      </Text>
      {openedAt ? (
        <StatusBadge
          tone="success"
          icon="mail-open"
          label={t('events.opened', { time: format.dateTime(openedAt) })}
        />
      ) : (
        <StatusBadge tone="neutral" icon="mail" label={t('events.unopened')} />
      )}
    </Column>
  );
}

/** How far the notice that first told of an event has got with each party. */
export function Deliveries({
  state,
  event,
}: {
  state: ContractState;
  event: ContractEvent;
}): ReactNode {
  const { t } = useTranslation();
  const deliveries = useDeliveries(event.contractId, event.id);
  const first = deliveries.data?.filter(
    ({ kind, at }) => kind !== 'commented' && at === event.createdAt,
  );
  if (!first) return <OpeningError query={deliveries} />;
  return (
    first.length > 0 && (
      <Section title={t('events.delivery')} icon="paper-plane-outline">
        <Card>
          {first.map((delivery) => (
            <Receipt key={delivery.id} state={state} delivery={delivery} />
          ))}
        </Card>
      </Section>
    )
  );
}
