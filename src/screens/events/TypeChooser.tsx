import { eventKinds, typeFits } from '@giaplai/core/contracts/event-kinds';
import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useFormat } from '@/hooks/use-format';
import { ObstacleBanner } from '@/screens/contract/ObstacleBanner';
import { offeredTypes, type Proposal } from './event-form';
import { eventTypeLooks } from './event-looks';

interface TypeChooserProps {
  situation: Situation;
  onChoose(proposal: Proposal): void;
}

function TypeGroup({
  situation,
  onChoose,
  oneSided,
}: TypeChooserProps & { oneSided?: true }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const types = offeredTypes.filter(
    (type) => eventKinds[type].oneSided === oneSided && typeFits(situation.state, type),
  );
  if (types.length === 0) return null;
  return (
    <ListGroup title={t(oneSided ? 'events.ownKinds' : 'events.agreedKinds')}>
      {types.map((type) => {
        const obstacle = obstacleTo.proposeEvent(situation, type);
        return (
          <ListRow
            key={type}
            icon={eventTypeLooks[type].icon}
            label={t(`eventAction.${type}`)}
            detail={obstacle ? format.error(obstacle) : t(`eventGist.${type}`)}
            onPress={obstacle ? undefined : () => onChoose({ type })}
          />
        );
      })}
    </ListGroup>
  );
}

export function TypeChooser(props: TypeChooserProps): ReactNode {
  const { t } = useTranslation();
  const { id, title } = props.situation.state.contract;
  const obstacle = obstacleTo.proposeEvent(props.situation, 'breach_claim');
  return (
    <Screen title={t('events.record')} subtitle={title} backTo={`/contracts/${id}`} grouped>
      {obstacle ? (
        <ObstacleBanner obstacle={obstacle} />
      ) : (
        <>
          <TypeGroup {...props} />
          <TypeGroup {...props} oneSided />
        </>
      )}
    </Screen>
  );
}
