import { obstacleTo } from '@giaplai/core/contracts/obstacles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/Sheet';
import { CommentBox } from './CommentBox';
import { Quote } from './Quote';
import { ThreadList, type ThreadListProps } from './ThreadList';

/** On a phone, the comments on the clause or page that was tapped. */
export function PlaceSheet({
  onClose,
  ...list
}: ThreadListProps & { place: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { situation, discussion, place } = list;
  const { name, text } = discussion.passageAt(place);
  const about = { versionId: discussion.versionId, clauseAnchor: place };
  return (
    <Sheet
      visible
      title={name}
      onClose={onClose}
      footer={
        !obstacleTo.comment(situation) && (
          <CommentBox
            contractId={situation.state.contract.id}
            about={about}
            label={t('negotiation.yourComment')}
          />
        )
      }
    >
      {!!text && <Quote text={text} />}
      <ThreadList {...list} />
    </Sheet>
  );
}
