import type { OpenedEvent } from '@giaplai/client/contracts/events';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { EventStatement } from '@giaplai/core/contracts/statements';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { ListGroup } from '@/components/ListGroup';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { FileRow } from '@/documents/FileRow';
import { useFormat } from '@/hooks/use-format';
import { MoneyRow } from '@/screens/contract/MoneyRow';
import { eventsNamedBy } from './event-facts';
import { EventRow } from './EventRow';

interface Stated {
  state: ContractState;
  statement: EventStatement;
}

function NewTerms({
  state: { contract, events },
  statement: { terms, eventId },
}: Stated): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (terms.type === 'representative_change') {
    const { name, jobTitle, email } = terms.successor;
    return (
      <>
        <CardRow label={t('events.outgoing')} value={terms.outgoingEmail} />
        <CardRow
          label={t('events.successor')}
          value={[name, jobTitle, email].filter(Boolean).join(' · ')}
        />
      </>
    );
  }
  if (terms.type !== 'appendix') return null;

  const isDecided = events.some(({ id, state }) => id === eventId && state !== 'pending');
  const present = (value: string | null): ReactNode =>
    !isDecided && (
      <Text variant="note" tone="primary">
        {t('events.now', { value: value ?? t('contract.notStated') })}
      </Text>
    );
  return (
    <>
      <MoneyRow label={t('events.newValue')} value={terms.newValueVnd}>
        {present(contract.valueVnd === null ? null : format.money(contract.valueVnd))}
      </MoneyRow>
      {terms.newEndDate && (
        <CardRow label={t('events.newEndDate')} value={format.date(terms.newEndDate)}>
          {present(contract.endDate && format.date(contract.endDate))}
        </CardRow>
      )}
    </>
  );
}

interface EventContentProps extends Stated {
  /** Its sealed part, once that is open. */
  opened: OpenedEvent | undefined;
  /** Rows that go first in the card. */
  children?: ReactNode;
}

export function EventContent({ state, statement, opened, children }: EventContentProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const named = state.events.filter(({ id }) => eventsNamedBy(statement.terms).includes(id));
  return (
    <Column gap="lg">
      <Card>
        {children}
        <CardRow label={t('events.effectiveDate')} value={format.date(statement.effectiveDate)} />
        <NewTerms state={state} statement={statement} />
        {opened && (
          <CardRow label={t('events.reason')}>
            <Text selectable>{opened.body.reason}</Text>
          </CardRow>
        )}
      </Card>
      {!!opened?.attachments.length && (
        <ListGroup title={t('events.attachments')}>
          {opened.attachments.map((file) => (
            <FileRow key={file.id} contractId={statement.contractId} file={file} />
          ))}
        </ListGroup>
      )}
      {named.length > 0 && (
        <ListGroup title={t('events.concerns')}>
          {named.map((event) => (
            <EventRow key={event.id} state={state} event={event} />
          ))}
        </ListGroup>
      )}
    </Column>
  );
}
