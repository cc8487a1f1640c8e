import { obstacleTo } from '@giaplai/core/contracts/obstacles';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Stack';
import { space } from '@/theme';
import { CommentBox } from './CommentBox';
import { Quote } from './Quote';
import { ThreadList, type ThreadListProps } from './ThreadList';

export function CommentsPane({
  onShowAll,
  ...list
}: ThreadListProps & { onShowAll(): void }): ReactNode {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const hasJustSent = useRef(false);
  const { situation, discussion, place } = list;
  const mayComment = !obstacleTo.comment(situation);
  const followOwnComment = (): void => {
    if (hasJustSent.current) scroller.current?.scrollToEnd({ animated: false });
    hasJustSent.current = false;
  };
  return (
    <Column grow>
      <ScrollView
        ref={scroller}
        tabIndex={Platform.select({ web: 0 })}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, gap: space.md }}
        onContentSizeChange={followOwnComment}
      >
        {!!place && (
          <Button
            label={t('negotiation.allComments')}
            icon="chevron-back"
            variant="plain"
            compact
            onPress={onShowAll}
          />
        )}
        {!!place && <Quote {...discussion.passageAt(place)} />}
        {!place && discussion.threads.length === 0 && (
          <EmptyState
            icon="chatbubbles-outline"
            title={t(mayComment ? 'negotiation.noComments' : 'negotiation.noneWritten')}
            message={mayComment ? t('negotiation.noCommentsHint') : undefined}
          />
        )}
        <ThreadList {...list} />
      </ScrollView>
      {mayComment && (
        <CommentBox
          key={place}
          contractId={situation.state.contract.id}
          about={{ versionId: discussion.versionId, clauseAnchor: place }}
          label={t(place ? 'negotiation.yourComment' : 'negotiation.generalComment')}
          autoFocus={!!place}
          onQueued={() => (hasJustSent.current = true)}
        />
      )}
    </Column>
  );
}
