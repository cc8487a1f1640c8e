import { newDraftRef } from '@giaplai/client/contracts/drafts';
import { obstacleTo } from '@giaplai/core/contracts/obstacles';
import { Redirect, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useDevice, useSession } from '@/contexts/SessionContext';
import { useAppStore } from '@/store/hooks';
import { ObstacleBanner } from '../contract/ObstacleBanner';
import { DraftComposer } from './DraftComposer';
import { newWork } from './new-work';

export function NewContractScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { user } = useSession();
  const device = useDevice();
  const store = useAppStore();
  const navigation = useNavigation<{ setParams(params: { draft: string }): void }>();
  // Once it is saved the address names the draft, so that a reload leads back to it.
  const [reloaded] = useState(useLocalSearchParams<{ draft?: string }>().draft);
  const nameDraft = useCallback((draft: string) => navigation.setParams({ draft }), [navigation]);
  const [fresh] = useState(() => {
    const neverSaved = Object.values(store.getState().kept.unsent).find(
      (work) => work?.base.id === null,
    );
    return neverSaved ?? newWork(newDraftRef(device), user, language);
  });

  if (reloaded)
    return <Redirect href={{ pathname: '/contracts/[id]/edit', params: { id: reloaded } }} />;
  const obstacle = obstacleTo.draft(user);
  if (obstacle)
    return (
      <Screen title={t('compose.newContract')}>
        <ObstacleBanner obstacle={obstacle} />
      </Screen>
    );
  return <DraftComposer fresh={fresh} onSaved={nameDraft} />;
}
