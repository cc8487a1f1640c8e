import { byId } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { VersionStatement } from '@giaplai/core/contracts/statements';
import { pageAt, pagePlace } from '@/documents/viewer/types';
import { useFollowedPagesQuery } from '@/store/followed-pages';
import type { Thread } from './threads';

/** Where each thread is in this version's PDF. A page of another file is looked for by its text. */
export function usePagePlaces(
  state: ContractState,
  { versionId: toId, bodyFormat, bodySha256 }: VersionStatement,
  threads: Thread[],
): (thread: Thread) => string | null {
  const isThisFile = (versionId: string): boolean =>
    byId(state.versions, versionId).sha256 === bodySha256;
  const comments = threads.flatMap(({ first: { id, versionId, clauseAnchor } }) => {
    const page = pageAt(clauseAnchor ?? '');
    return page && !isThisFile(versionId) ? { id, versionId, page } : [];
  });
  const { currentData: followed } = useFollowedPagesQuery(
    { state, toId, comments },
    { skip: bodyFormat !== 'pdf' || comments.length === 0, refetchOnMountOrArgChange: false },
  );
  return ({ first: { id, versionId, clauseAnchor } }) => {
    const page = isThisFile(versionId) ? pageAt(clauseAnchor ?? '') : followed?.[id];
    return page ? pagePlace(page) : null;
  };
}
