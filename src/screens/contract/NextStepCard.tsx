import type { Situation } from '@giaplai/core/contracts/obstacles';
import { accessOf } from '@giaplai/core/contracts/readers';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/use-format';
import { useVocabulary } from '@/hooks/use-vocabulary';
import { nextStepIn } from './next-step';
import { ObstacleBanner } from './ObstacleBanner';

const accessObstacles = {
  ready: null,
  waiting: 'waiting_for_access',
  must_verify: 'identity_required',
} as const;

export function NextStepCard({ situation }: { situation: Situation }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const vocabulary = useVocabulary();
  const { state, actor } = situation;
  const { message, names = [], event, date, button, path, own } = nextStepIn(situation);
  const access = accessOf(state, actor.id);
  return (
    <Card>
      <Text aria-live="polite">
        {t(`nextStep.${message}`, {
          names: names.join(', '),
          version: state.versions.length,
          event: event && vocabulary.eventType(event.type),
          date: date && format.date(date),
        })}
      </Text>
      {access === 'key_changed' ? (
        <Banner tone="warning" icon="key" message={t('party.ownNewKeys')} />
      ) : (
        <ObstacleBanner obstacle={accessObstacles[access] ?? own?.obstacle ?? null} />
      )}
      {access === 'waiting' && own?.obstacle !== 'waiting_for_access' && (
        <ObstacleBanner obstacle={own?.obstacle ?? null} />
      )}
      <Button
        label={t(`nextStep.${button}`)}
        variant={own && access === 'ready' ? 'primary' : 'secondary'}
        onPress={() => router.push(`/contracts/${state.contract.id}/${path}`)}
      />
    </Card>
  );
}
