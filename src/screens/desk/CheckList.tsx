import type { DeskCase } from '@giaplai/core/identity/desk';
import type { Check } from '@giaplai/core/identity/findings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';

/** In the order shown: what needs attention comes first. */
const tones = {
  failed: 'error',
  unsure: 'warning',
  passed: 'success',
  skipped: 'neutral',
} as const;

export function CheckList({ kyc: { checks, otherAccounts } }: { kyc: DeskCase }): ReactNode {
  const { t } = useTranslation();
  if (checks.length === 0) return null;
  const detailOf = ({ name, score }: Check): string | null => {
    if (name === 'duplicate') return otherAccounts.join(', ');
    return score === undefined ? null : t('desk.score', { score: Math.round(score * 100) });
  };
  const ordered = Object.keys(tones).flatMap((outcome) =>
    checks.filter((check) => check.outcome === outcome),
  );
  return (
    <Section title={t('desk.checks')} icon="checkmark-done-outline">
      <Text variant="note" tone="secondary">
        {t('desk.checksNote')}
      </Text>
      <ListGroup>
        {ordered.map((check) => (
          <ListRow
            key={check.name}
            label={t(`desk.check_${check.name}`)}
            detail={detailOf(check)}
            value={<StatusBadge tone={tones[check.outcome]} label={t(`desk.${check.outcome}`)} />}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
