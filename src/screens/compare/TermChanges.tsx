import type { StatementChange } from '@giaplai/client/redline/statement-changes';
import type { Capacity } from '@giaplai/core/contracts/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { Text } from '@/components/Text';
import type { Comparison } from '@/store/comparison';
import { useTermWords } from '../negotiation/use-term-words';

interface Worded {
  label: string;
  removed?: string | null;
  added?: string | null;
}

/** Changes to the value, the dates, the signers and the attachments. */
export function TermChanges({
  comparison: { changes, attachments },
}: {
  comparison: Comparison;
}): ReactNode {
  const { t } = useTranslation();
  const words = useTermWords();
  const nameOf = ({ name, email }: Capacity): string => name ?? email;

  const word = (change: StatementChange): Worded => {
    switch (change.kind) {
      case 'term':
      case 'signer_changed':
        return {
          label:
            change.kind === 'term'
              ? t(`terms.${change.field}`)
              : `${t(`capacity.${change.field}`)} · ${nameOf(change.signer)}`,
          removed: words.value(change.field, change.before),
          added: words.value(change.field, change.after),
        };
      case 'signer_added':
      case 'signer_removed':
        return {
          label: `${t('role.signer')} · ${t('role.side', { side: change.signer.side })}`,
          [change.kind === 'signer_added' ? 'added' : 'removed']: words.signer(change.signer),
        };
      case 'signing_order':
        return {
          label: t('compare.signingOrder'),
          removed: change.before.map(nameOf).join(', '),
          added: change.after.map(nameOf).join(', '),
        };
      case 'attachment_added':
      case 'attachment_removed':
        return {
          label: t('terms.attachments'),
          [change.kind === 'attachment_added' ? 'added' : 'removed']: attachments.find(
            ({ sha256 }) => sha256 === change.sha256,
          )?.name,
        };
    }
  };

  return (
    <Card>
      {changes.map(word).map(({ label, removed, added }, index) => (
        <CardRow key={index} label={label}>
          {!!removed && (
            <Text tone="error">
              −{' '}
              <Text tone="error" style={{ textDecorationLine: 'line-through' }}>
                {removed}
              </Text>
            </Text>
          )}
          {!!added && (
            <Text tone="success">
              +{' '}
              <Text tone="success" style={{ textDecorationLine: 'underline' }}>
                {added}
              </Text>
            </Text>
          )}
        </CardRow>
      ))}
    </Card>
  );
}
