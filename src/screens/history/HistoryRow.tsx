import type { HistoryEntry } from '@giaplai/core/contracts/happenings';
import { wordHappening } from '@giaplai/core/notices/wording';
import type { ReactNode } from 'react';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useFormat } from '@/hooks/use-format';
import { space } from '@/theme';
import { HappeningIcon } from './HappeningIcon';

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactNode {
  const { language } = usePreferences();
  const format = useFormat();
  return (
    <Row gap="md" align="flex-start" style={{ paddingVertical: space.xs }}>
      <HappeningIcon happening={entry} />
      <Column grow gap="xxs">
        <Text selectable>{wordHappening(entry, language)}</Text>
        <Text variant="small" tone="secondary">
          {format.dateTime(entry.at)}
        </Text>
      </Column>
    </Row>
  );
}
