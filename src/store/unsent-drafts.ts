import { draftRefOf, saveDraft } from '@giaplai/client/contracts/drafts';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import { mayPassLater } from '@giaplai/core/errors/refusal';
import { useEffect } from 'react';
import { useOnline } from '@/hooks/use-online';
import { contentOf, isUnchanged, type Work } from '@/screens/compose/work';
import { cachedContract, rememberContract } from './contracts';
import { useAppDispatch } from './hooks';
import type { AppThunk } from './store';
import { unsentSlice } from './unsent-slice';

const RETRY_MS = 10_000;
const { kept, forgotten } = unsentSlice.actions;

const onScreen = new Set<{ contractId: string }>();
/** Revisions, and drafts that the server refused. A merge, above all, is for its author to see. */
const leftToAuthor = new WeakSet<Work['base']>();

const isOnScreen = (id: string): boolean =>
  [...onScreen].some(({ contractId }) => contractId === id);

/** A draft on screen saves itself, and is left alone meanwhile. */
export function useDraftOnScreen(contractId: string): void {
  useEffect(() => {
    const screen = { contractId };
    onScreen.add(screen);
    return () => void onScreen.delete(screen);
  }, [contractId]);
}

const save =
  (contractId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, device) => {
    if (isOnScreen(contractId)) return;
    let latest = getState().kept.unsent[contractId];
    const work = latest;
    const content = work && (work.unanswered ?? contentOf(work));
    if (!work || !content || leftToAuthor.has(work.base)) return;

    /** False once a screen has taken the draft over. */
    const update = (next: Work): boolean => {
      if (isOnScreen(contractId) || getState().kept.unsent[contractId] !== latest) return false;
      dispatch(!next.unanswered && isUnchanged(next) ? forgotten(contractId) : kept(next));
      latest = next;
      return true;
    };

    try {
      const { nonce, base } = work;
      const known =
        base.id &&
        (cachedContract(getState(), contractId) ?? (await fetchContract(device, contractId)));
      if (known && known.contract.status !== 'draft') return void leftToAuthor.add(base);
      if (!work.unanswered && isUnchanged(work)) return void update(work);
      if (!update({ ...work, unanswered: content })) return;
      const state = await saveDraft(device, { contractId, nonce, saveId: base.id }, content);
      update({ ...work, unanswered: undefined, base: { id: draftRefOf(state).saveId, content } });
      dispatch(rememberContract(state));
    } catch (error) {
      if (mayPassLater(error)) return;
      leftToAuthor.add(work.base);
      update({ ...work, unanswered: undefined });
    }
  };

const saveAll: AppThunk<Promise<void>> = async (dispatch, getState) => {
  for (const contractId of Object.keys(getState().kept.unsent)) await dispatch(save(contractId));
};

/** Saves the drafts that were left while the server was out of reach. Mounted once a session. */
export function useUnsentDrafts(): void {
  const dispatch = useAppDispatch();
  const online = useOnline();
  useEffect(() => {
    if (!online) return undefined;
    let timer: ReturnType<typeof setTimeout> | null = setTimeout(async function round() {
      await dispatch(saveAll);
      timer &&= setTimeout(round, RETRY_MS);
    });
    return () => {
      if (timer) clearTimeout(timer);
      timer = null;
    };
  }, [dispatch, online]);
}
