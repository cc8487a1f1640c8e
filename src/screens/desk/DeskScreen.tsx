import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { CaseList } from './CaseList';
import { Courts } from './Courts';
import { Schedule } from './Schedule';

const views = ['waiting', 'calls', 'decided', 'courts'] as const;
type DeskView = (typeof views)[number];

export function DeskScreen(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<DeskView>('waiting');
  const isList = view === 'waiting' || view === 'decided';
  const options = views.map((value) => ({ value, label: t(`desk.${value}`) }));
  return (
    <Screen
      title={t('common.desk')}
      header="tab"
      scroll={!isList}
      pinned={
        <Segments<DeskView>
          label={t('common.desk')}
          options={options}
          value={view}
          onChange={setView}
        />
      }
    >
      {isList && <CaseList view={view} />}
      {view === 'calls' && <Schedule />}
      {view === 'courts' && <Courts />}
    </Screen>
  );
}
