import { personOf } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/Field';
import { Column, Row } from '@/components/Stack';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/use-format';
import { useAppDispatch } from '@/store/hooks';
import type { ShownComment } from '@/store/outbox';
import { outboxSlice, type UnsentComment } from '@/store/outbox-slice';

function Unsent({ id, refusal }: UnsentComment): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  if (!refusal)
    return (
      <StatusBadge tone="neutral" icon="time-outline" label={t('negotiation.waitingToSend')} />
    );
  return (
    <>
      <FieldMessage error={`${t('negotiation.notSent')} ${format.error(refusal)}`} />
      <Row gap="xl">
        <Button
          label={t('common.retry')}
          variant="plain"
          compact
          onPress={() => dispatch(outboxSlice.actions.marked({ id, refusal: null }))}
        />
        <Button
          label={t('common.delete')}
          variant="plain"
          compact
          onPress={() => dispatch(outboxSlice.actions.dropped(id))}
        />
      </Row>
    </>
  );
}

export function CommentItem({
  state,
  comment,
}: {
  state: ContractState;
  comment: ShownComment;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const name = personOf(state, comment.authorId)?.fullName ?? '';
  const side = state.parties.find(({ userId }) => userId === comment.authorId)?.side;
  return (
    <Column gap="xs">
      <Row>
        <Avatar name={name} size={32} />
        <Column grow style={{ gap: 0 }}>
          <Text variant="segment">{name}</Text>
          <Text
            variant="small"
            tone="secondary"
          >{`${t('role.side', { side })} · ${format.recent(comment.createdAt)}`}</Text>
        </Column>
      </Row>
      <Text selectable tone={comment.text === null ? 'secondary' : 'text'}>
        {comment.text ?? t('negotiation.unreadable')}
      </Text>
      {comment.unsent && <Unsent {...comment.unsent} />}
    </Column>
  );
}
