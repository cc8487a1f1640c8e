import { byId } from '@giaplai/core/contracts/lookups';
import type { Situation } from '@giaplai/core/contracts/obstacles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { pageAt } from '@/documents/viewer/types';
import { Quote } from './Quote';
import { ThreadCard } from './ThreadCard';
import type { Discussion, PlacedThread } from './use-discussion';

export interface ThreadListProps {
  situation: Situation;
  discussion: Discussion;
  /** Narrows the list to one clause or page. */
  place: string | null;
  onShow(versionId: string, place: string): void;
}

/** A reply that was written offline may land after its thread was resolved. */
const isDone = ({ first: { resolvedAt }, replies }: PlacedThread): boolean =>
  !!resolvedAt && replies.every(({ createdAt, unsent }) => !unsent && createdAt <= resolvedAt);

export function ThreadList({ situation, discussion, place, onShow }: ThreadListProps): ReactNode {
  const { t } = useTranslation();
  const [showsDone, setShowsDone] = useState(false);
  const threads = discussion.threads.filter((thread) => !place || thread.place === place);
  const done = threads.filter(isDone);

  const headingOf = ({
    first: { clauseAnchor, versionId },
    place: here,
  }: PlacedThread): ReactNode => {
    if (place || !clauseAnchor) return null;
    if (here)
      return (
        <Quote {...discussion.passageAt(here)} onPress={() => onShow(discussion.versionId, here)} />
      );
    const { number } = byId(situation.state.versions, versionId);
    const page = pageAt(clauseAnchor);
    return (
      <Quote
        name={t('negotiation.seeInVersion', { number })}
        text={
          page ? t('negotiation.onPageOfVersion', { page, number }) : t('negotiation.notInVersion')
        }
        onPress={() => onShow(versionId, clauseAnchor)}
      />
    );
  };
  const card = (thread: PlacedThread): ReactNode => (
    <ThreadCard
      key={thread.first.id}
      situation={situation}
      thread={thread}
      heading={headingOf(thread)}
    />
  );
  return (
    <>
      {done.length > 0 && (
        <Button
          label={t('negotiation.resolvedCount', { number: done.length })}
          icon={showsDone ? 'chevron-down' : 'chevron-forward'}
          variant="plain"
          compact
          onPress={() => setShowsDone(!showsDone)}
        />
      )}
      {showsDone && done.map(card)}
      {threads.filter((thread) => !isDone(thread)).map(card)}
    </>
  );
}
