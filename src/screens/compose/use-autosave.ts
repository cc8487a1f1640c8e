import { draftRefOf, openDraft, saveDraft } from '@giaplai/client/contracts/drafts';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import { isRefusal } from '@giaplai/core/errors/refusal';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useDevice } from '@/contexts/SessionContext';
import { useOnline } from '@/hooks/use-online';
import { failureOf, type Failure } from '@/lang/failure';
import { useContractChange } from '@/store/contracts';
import { useDraftOnScreen } from '@/store/unsent-drafts';
import type { Desk } from './use-desk';
import { baseOf, contentOf, isUnchanged } from './work';

const PAUSE_MS = 800;
const LONGEST_MS = 10_000;

export interface Autosave {
  error: Failure | null;
  /** Resolves once the server has all that can be saved. */
  saveNow(): Promise<void>;
  retry(): void;
}

/** `latestSaveId` is the save that the server was last heard to have. */
export function useAutosave(desk: Desk, latestSaveId: string | null): Autosave {
  const device = useDevice();
  const online = useOnline();
  const changeContract = useContractChange();
  const [error, setError] = useState<Failure | null>(null);
  const turns = useRef<Promise<unknown>>(Promise.resolve());
  const { contractId, nonce, terms, parties, body, attachments } = desk.work;
  useDraftOnScreen(contractId);

  const catchUp = async (): Promise<void> => {
    const state = await changeContract(() => fetchContract(device, contractId));
    const base = baseOf(draftRefOf(state).saveId, await openDraft(device, state));
    if (base.id !== desk.current().base.id) desk.rebase(base);
  };

  const save = async (): Promise<void> => {
    const work = desk.current();
    const content = work.unanswered ?? contentOf(work);
    if (!content || desk.isClosed()) return;
    if (!work.unanswered && isUnchanged(work)) return desk.settle();
    desk.change({ unanswered: content });
    try {
      const state = await changeContract(() =>
        saveDraft(device, { contractId, nonce, saveId: work.base.id }, content),
      );
      desk.change({ unanswered: undefined, base: { id: draftRefOf(state).saveId, content } });
      if (work.unanswered || isUnchanged(desk.current())) await save();
    } catch (thrown) {
      if (isRefusal(thrown) && thrown.status < 500) desk.change({ unanswered: undefined });
      if (!isRefusal(thrown, 'stale_draft')) throw thrown;
      await catchUp();
      await save();
    }
  };

  const saveNow = (): Promise<void> => {
    const turn = turns.current.then(async () => {
      const { base, unanswered } = desk.current();
      if (latestSaveId && latestSaveId !== base.id && !unanswered && !desk.isClosed())
        await catchUp();
      await save();
    });
    turns.current = turn.then(
      () => setError(null),
      (thrown) => setError(failureOf(thrown)),
    );
    return turn;
  };
  const retry = (): void => void saveNow();

  const saveSoon = useDebouncedCallback(retry, PAUSE_MS, { maxWait: LONGEST_MS });
  useEffect(() => {
    if (online) saveSoon();
  }, [saveSoon, online, latestSaveId, terms, parties, body, attachments]);
  const saveOnLeaving = useEffectEvent(retry);
  useEffect(() => () => saveOnLeaving(), []);

  return { error: online ? error : null, saveNow, retry };
}
