import { tabSchema } from '@giaplai/core/contracts/summary';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { Segments } from '@/components/Segments';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSession } from '@/contexts/SessionContext';
import { ExportManyButton } from '@/screens/export/ExportManyButton';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import type { Browsing } from './use-browsing';

export function ListControls({ browsing }: { browsing: Browsing }): ReactNode {
  const { t } = useTranslation();
  const isReviewer = useSession().user.role === 'court';
  const [isFiltering, setFiltering] = useState(false);
  const { found, tab, text, filters, isSearch, setTab, setText, setFilters } = browsing;
  return (
    <>
      <Row gap="xs">
        <Column grow>
          <SearchField
            label={t('contracts.search')}
            placeholder={t(isReviewer ? 'contracts.searchCasesHint' : 'contracts.searchHint')}
            value={text}
            onChangeText={setText}
          />
        </Column>
        <IconButton
          icon="options-outline"
          label={t('contracts.filters')}
          variant={Object.values(filters).some(Boolean) ? 'filled' : 'outlined'}
          onPress={() => setFiltering(true)}
        />
        <ExportManyButton filter={browsing.query} />
      </Row>
      {tab && (
        <Segments
          label={t('contracts.tabs')}
          options={tabSchema.options.map((value) => ({ value, label: t(`contracts.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      )}
      {isSearch && (
        <Row wrap>
          <FilterChips filters={filters} onChange={setFilters} />
          <Text variant="label" tone="secondary" aria-live="polite">
            {found.items &&
              t(isReviewer ? 'contracts.foundCases' : 'contracts.found', {
                number: `${found.items.length}${found.hasMore ? '+' : ''}`,
              })}
          </Text>
        </Row>
      )}
      {isFiltering && (
        <FilterSheet
          filters={filters}
          onClose={() => setFiltering(false)}
          onApply={(chosen) => {
            setFilters(chosen);
            setFiltering(false);
          }}
        />
      )}
    </>
  );
}
