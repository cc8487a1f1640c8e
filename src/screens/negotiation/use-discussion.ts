import type { OpenedVersion } from '@giaplai/client/contracts/open-version';
import { citationsOf } from '@giaplai/core/body/citations';
import { blockText } from '@giaplai/core/body/plain-text';
import { allBlocks } from '@giaplai/core/body/walk';
import type { ContractState } from '@giaplai/core/contracts/state';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/contexts/PreferencesContext';
import { pageAt } from '@/documents/viewer/types';
import { useComments } from '@/store/outbox';
import { threadsOf, type Thread } from './threads';
import { usePagePlaces } from './use-page-places';

export interface Passage {
  name: string;
  text?: string;
}

export interface PlacedThread extends Thread {
  /** Null for a thread on the whole contract, and for one whose clause or page this version lacks. */
  place: string | null;
}

/** All the threads on a contract's text, as they bear on one version of it. */
export interface Discussion {
  versionId: string;
  threads: PlacedThread[];
  /** How many comments the open threads at each place have. */
  counts: Record<string, number>;
  passageAt(place: string): Passage;
}

export function useDiscussion(
  state: ContractState,
  { body, statement }: OpenedVersion,
): Discussion {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const comments = useComments(state);
  const clauses = useMemo(
    () =>
      body.format === 'written' && {
        blocks: new Map(allBlocks(body.document.content).map((block) => [block.attrs.id, block])),
        citations: citationsOf(body.document, language),
      },
    [body, language],
  );

  const unplaced = threadsOf(comments ?? [], null);
  const pageOf = usePagePlaces(state, statement, unplaced);
  const threads = unplaced.map((thread) => {
    if (!clauses) return { ...thread, place: pageOf(thread) };
    // A clause keeps its id from version to version.
    const { clauseAnchor } = thread.first;
    return { ...thread, place: clauses.blocks.has(clauseAnchor ?? '') ? clauseAnchor : null };
  });
  const counts = new Map<string, number>();
  for (const { place, first, replies } of threads)
    if (place && !first.resolvedAt)
      counts.set(place, (counts.get(place) ?? 0) + 1 + replies.length);

  const passageAt = (place: string): Passage => {
    if (!clauses) return { name: t('negotiation.page', { page: pageAt(place) }) };
    const [block, citation] = [clauses.blocks.get(place), clauses.citations.get(place)];
    return {
      name: citation?.replace(/^./, (letter) => letter.toUpperCase()) ?? t('negotiation.passage'),
      text: block && blockText(block),
    };
  };
  return { versionId: statement.versionId, threads, counts: Object.fromEntries(counts), passageAt };
}
