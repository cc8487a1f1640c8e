import type { DeskCase } from '@giaplai/core/identity/desk';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { Section } from '@/components/Section';
import { useFormat } from '@/hooks/use-format';

export function CardDetails({ kyc: { holder } }: { kyc: DeskCase }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!holder) return null;
  const facts = {
    [t('desk.fullName')]: holder.fullName,
    [t('desk.idNumber')]: holder.idNumber,
    [t('desk.birthDate')]: format.date(holder.birthDate),
    [t('desk.sex')]: t(`desk.${holder.sex}`),
    [t('desk.issueDate')]: format.date(holder.issueDate),
    [t('desk.expiryDate')]: holder.expiryDate ? format.date(holder.expiryDate) : t('desk.noExpiry'),
  };
  return (
    <Section title={t('desk.card')} icon="id-card-outline">
      <Card style={{ flexDirection: 'row', flexWrap: 'wrap' }}>
        {Object.entries(facts).map(([label, value]) => (
          <View key={label} style={{ flexBasis: '40%', flexGrow: 1 }}>
            <CardRow label={label} value={value} />
          </View>
        ))}
      </Card>
    </Section>
  );
}

export function CaseRecord({ kyc }: { kyc: DeskCase }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { createdAt, call, decidedAt, decidedByName, views } = kyc;
  return (
    <Section title={t('desk.record')} icon="time-outline">
      <Card>
        <CardRow label={t('desk.callAt')} value={call && format.dateTime(call.startsAt)} />
        <CardRow label={t('desk.consented')} value={format.dateTime(createdAt)} />
        <CardRow
          label={t('desk.decision')}
          value={
            decidedAt && `${decidedByName ?? t('desk.automatic')} · ${format.dateTime(decidedAt)}`
          }
        />
        {views.map(({ operatorName, pictures, lastAt }) => (
          <CardRow
            key={operatorName + lastAt}
            label={t('desk.viewedBy', { name: operatorName })}
            value={t('desk.views', { count: pictures, time: format.dateTime(lastAt) })}
          />
        ))}
      </Card>
    </Section>
  );
}
