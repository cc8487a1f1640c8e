import { eventKinds } from '@giaplai/core/contracts/event-kinds';
import type { EventStatement } from '@giaplai/core/contracts/statements';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/use-format';
import { eventTypeLooks } from './event-looks';

/** What signing an event leads to, said to its proposer and to each counter-signer beforehand. */
export function EventEffect({
  statement: {
    terms: { type },
    effectiveDate,
  },
}: {
  statement: EventStatement;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { oneSided, immediate } = eventKinds[type];
  const timing = `events.${oneSided ? 'needsYou' : 'needsAll'}${immediate ? 'Now' : ''}` as const;
  return (
    <Section title={t('events.whatItDoes')} icon={eventTypeLooks[type].icon}>
      <Card>
        <Text variant="value">{t(`eventEffect.${type}`)}</Text>
        <Text variant="note">
          {t(timing, { date: format.date(effectiveDate) })} {t('events.permanent')}
        </Text>
      </Card>
      {(type === 'unilateral_termination' || type === 'breach_claim') && (
        <Banner tone="warning" message={t(`eventCaution.${type}`)} />
      )}
    </Section>
  );
}
