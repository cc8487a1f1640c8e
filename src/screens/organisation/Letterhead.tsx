import type { Organisation } from '@giaplai/core/organisations/organisation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TaxCodeBadge } from './TaxCodeBadge';

export function Letterhead({
  name,
  taxCode,
  taxCodeConfirmedAt,
}: Pick<Organisation, 'name' | 'taxCode' | 'taxCodeConfirmedAt'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text variant="title" heading={2}>
        {name}
      </Text>
      <Row wrap>
        <Text variant="note" tone="secondary" selectable>
          {t('organisation.taxCode', { taxCode })}
        </Text>
        <TaxCodeBadge isConfirmed={!!taxCodeConfirmedAt} />
      </Row>
    </Column>
  );
}
