import { shareAllOwedKeys } from '@giaplai/client/contracts/sharing';
import type { Device } from '@giaplai/client/device';
import { isRefusal } from '@giaplai/core/errors/refusal';
import { feedEndpoints, type Changes } from '@giaplai/core/feed/endpoints';
import { useEffect } from 'react';
import { useSession } from '@/contexts/SessionContext';
import { useOnline } from '@/hooks/use-online';
import { cachedContract, forgetContract } from './contracts';
import { feedCursorSlice } from './feed-cursor';
import { signalChange } from './feed-signals';
import { useAppDispatch } from './hooks';
import type { AppThunk } from './store';

const RETRY_MS = 3000;

interface Follower {
  signal: AbortSignal;
  sharesKeys: boolean;
  refreshUser(): Promise<void>;
}

function warnOfFault(error: unknown): void {
  if (!isRefusal(error)) console.warn(error);
}

/** One round at a time; all that is asked during a round is served by one more. */
function keySharer(device: Device): () => void {
  let rounds = Promise.resolve();
  let isQueued = false;
  const round = async (): Promise<void> => {
    isQueued = false;
    await shareAllOwedKeys(device);
  };
  return () => {
    if (!isQueued) rounds = rounds.then(round).catch(warnOfFault);
    isQueued = true;
  };
}

const apply =
  ({ contracts, notices, account }: Changes): AppThunk =>
  (dispatch, getState) => {
    for (const { id, revision, lost } of contracts) {
      if (lost) dispatch(forgetContract(id));
      const cached = cachedContract(getState(), id)?.contract;
      const isOwnAutosave = cached?.status === 'draft' && cached.revision >= revision;
      if (!isOwnAutosave) signalChange(id);
    }
    if (contracts.length > 0) signalChange('lists');
    if (notices) signalChange('notices');
    if (account) signalChange('organisations');
  };

const follow =
  ({ signal, sharesKeys, refreshUser }: Follower): AppThunk<Promise<void>> =>
  async (dispatch, getState, device) => {
    const shareOwedKeys = keySharer(device);
    let hasJustConnected = true;
    while (!signal.aborted) {
      try {
        const cursor = getState().kept.feedCursor ?? undefined;
        const waitSeconds: number | undefined = hasJustConnected ? 0 : undefined;
        const changes = await device.api.call(
          feedEndpoints.changes,
          { cursor, waitSeconds },
          { signal },
        );
        if (signal.aborted) return;
        dispatch(apply(changes));
        // Screens may have loaded a moment before the first cursor was taken.
        if (!cursor) signalChange('everything');
        if (sharesKeys && (hasJustConnected || changes.contracts.length > 0)) shareOwedKeys();
        if (changes.account) await refreshUser();
        dispatch(feedCursorSlice.actions.advanced(changes.cursor));
        hasJustConnected = false;
      } catch (error) {
        if (signal.aborted) return;
        warnOfFault(error);
        hasJustConnected = true;
        await new Promise((resume) => setTimeout(resume, RETRY_MS));
      }
    }
  };

/** Keeps open screens live, and hands keys to readers who have joined. Mounted once a session. */
export function useChangeFeed(): void {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const { user, refreshUser } = useSession();
  const sharesKeys = user.role === 'party';
  useEffect(() => {
    if (!online) return undefined;
    const following = new AbortController();
    void dispatch(follow({ signal: following.signal, sharesKeys, refreshUser }));
    return () => following.abort();
  }, [dispatch, online, sharesKeys, refreshUser]);
}
