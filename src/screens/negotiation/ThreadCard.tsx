import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import { currentVersion } from '@giaplai/core/contracts/lookups';
import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Stack';
import { StatusBadge } from '@/components/StatusBadge';
import { useAction } from '@/hooks/use-action';
import { useOnline } from '@/hooks/use-online';
import { useTypedText } from '@/hooks/use-typed-text';
import { useContractChange } from '@/store/contracts';
import { space } from '@/theme';
import { CommentBox, typedCommentKey } from './CommentBox';
import { CommentItem } from './CommentItem';
import type { Thread } from './threads';

interface ThreadCardProps {
  situation: Situation;
  thread: Thread;
  /** What the thread is about. */
  heading?: ReactNode;
}

export function ThreadCard({
  situation,
  thread: { first, replies },
  heading,
}: ThreadCardProps): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const changeContract = useContractChange();
  const { state } = situation;
  const { id, contractId, eventId, resolvedAt } = first;
  // Sealed under the newest key, which a party who has since been removed does not hold.
  const reply = {
    parentId: id,
    eventId,
    versionId: eventId ? first.versionId : currentVersion(state).id,
  };
  const [typed] = useTypedText(typedCommentKey(contractId, reply));
  const [isWriting, setWriting] = useState(false);
  const replying = isWriting || !!typed;
  const resolving = useAction(() =>
    changeContract(({ api }) =>
      api.call(commandEndpoints.resolveComment, {
        contractId,
        commentId: id,
        resolved: !resolvedAt,
      }),
    ),
  );
  const mayComment = !obstacleTo.comment(situation);
  return (
    <Card role="article">
      {heading}
      {[first, ...replies].map((comment) => (
        <CommentItem key={comment.id} state={state} comment={comment} />
      ))}
      {replying && mayComment && (
        <CommentBox
          contractId={contractId}
          about={reply}
          label={t('negotiation.yourReply')}
          autoFocus={isWriting}
          onFocus={() => setWriting(true)}
          onQueued={() => setWriting(false)}
        />
      )}
      <ActionError action={resolving} />
      {(mayComment || resolvedAt) && (
        <Row gap="xl" wrap style={mayComment && { marginVertical: -space.sm }}>
          {!!resolvedAt && <StatusBadge tone="success" label={t('negotiation.resolved')} />}
          {mayComment && !resolvedAt && !replying && (
            <Button
              label={t('negotiation.reply')}
              variant="plain"
              compact
              onPress={() => setWriting(true)}
            />
          )}
          {mayComment && !eventId && !first.unsent && (
            <Button
              label={t(resolvedAt ? 'negotiation.reopen' : 'negotiation.resolve')}
              variant="plain"
              compact
              busy={resolving.busy}
              disabled={!online}
              onPress={resolving.run}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
