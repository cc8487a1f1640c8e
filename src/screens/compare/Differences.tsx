import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { Pane } from '@/components/Pane';
import { Segments } from '@/components/Segments';
import { Column } from '@/components/Stack';
import { useWide } from '@/hooks/use-wide';
import type { Comparison } from '@/store/comparison';
import { space } from '@/theme';
import { RedlinePane } from './RedlinePane';
import { TermChanges } from './TermChanges';

export function Differences({ comparison }: { comparison: Comparison }): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const [pane, setPane] = useState<'document' | 'details'>('document');
  const { redline, changes } = comparison;
  const text = redline.verdict !== 'same' && <RedlinePane comparison={comparison} />;
  const terms = changes.length > 0 && (
    <ScrollView
      tabIndex={Platform.select({ web: 0 })}
      style={wide && !!text && styles.side}
      contentContainerStyle={styles.list}
    >
      <TermChanges comparison={comparison} />
      {!text && <Banner message={t('compare.sameText')} />}
    </ScrollView>
  );
  if (!text && !terms)
    return (
      <EmptyState icon="checkmark-done" title={t('compare.same')} message={t('compare.sameHint')} />
    );
  if (wide || !text || !terms)
    return (
      <Column grow gap="xl" style={[styles.panes, wide && styles.row]}>
        {text}
        {terms}
      </Column>
    );

  const options = [
    { value: 'document', label: t('negotiation.document'), count: redline.changeCount },
    { value: 'details', label: t('compare.terms'), count: changes.length },
  ] as const;
  return (
    <Column grow gap="sm" style={styles.panes}>
      <Segments<typeof pane>
        label={t('compare.title')}
        options={options}
        value={pane}
        onChange={setPane}
      />
      <Column grow>
        <Pane hidden={pane !== 'document'}>{text}</Pane>
        <Pane hidden={pane !== 'details'}>{terms}</Pane>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  panes: { paddingBottom: space.sm },
  row: { flexDirection: 'row' },
  side: { flexGrow: 0, width: 380 },
  list: { gap: space.md },
});
