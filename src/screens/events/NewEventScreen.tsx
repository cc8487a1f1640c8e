import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContractGate } from '@/screens/contract/ContractGate';
import { proposalSchema, type Proposal } from './event-form';
import { EventSteps } from './EventSteps';
import { TypeChooser } from './TypeChooser';

export function NewEventScreen(): ReactNode {
  const { t } = useTranslation();
  const linked = proposalSchema.safeParse(useLocalSearchParams()).data;
  const [chosen, setChosen] = useState<Proposal>();
  const proposal = linked ?? chosen;
  return (
    <ContractGate title={t('events.record')}>
      {(situation) =>
        proposal ? (
          <EventSteps
            situation={situation}
            proposal={proposal}
            onBack={chosen && (() => setChosen(undefined))}
          />
        ) : (
          <TypeChooser situation={situation} onChoose={setChosen} />
        )
      }
    </ContractGate>
  );
}
