import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import type { Subject } from '@giaplai/core/contracts/records/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/Stack';
import { useComments } from '@/store/outbox';
import { CommentBox } from './CommentBox';
import { ThreadCard } from './ThreadCard';
import { threadsOf } from './threads';

/** What the parties have said about an event, and a box to say more. */
export function CommentThreads({
  situation,
  subject,
}: {
  situation: Situation;
  subject: Subject;
}): ReactNode {
  const { t } = useTranslation();
  const threads = threadsOf(useComments(situation.state) ?? [], subject.eventId);
  return (
    <Column>
      {threads.map((thread) => (
        <ThreadCard key={thread.first.id} situation={situation} thread={thread} />
      ))}
      {!obstacleTo.comment(situation) && (
        <CommentBox
          contractId={situation.state.contract.id}
          about={subject}
          label={t('negotiation.yourComment')}
        />
      )}
    </Column>
  );
}
