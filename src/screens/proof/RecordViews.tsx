import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Segments } from '@/components/Segments';

const views = ['data', 'details'] as const;
type ViewName = (typeof views)[number];

export function RecordViews(content: Record<ViewName, ReactNode>): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<ViewName>('data');
  return (
    <>
      <View style={styles.segments}>
        <Segments<ViewName>
          label={t('proof.view')}
          options={views.map((value) => ({ value, label: t(`proof.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {content[view]}
    </>
  );
}

const styles = StyleSheet.create({
  segments: { width: '100%', maxWidth: 360, alignSelf: 'center' },
});
