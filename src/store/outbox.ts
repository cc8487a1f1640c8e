import {
  commentTextSchema,
  postComment,
  type NewComment,
  type OpenedComment,
} from '@giaplai/client/contracts/comments';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import type { ContractState } from '@giaplai/core/contracts/state';
import { randomId } from '@giaplai/core/crypto/ids';
import { mayPassLater, parseOrRefuse } from '@giaplai/core/errors/refusal';
import { useEffect, useState } from 'react';
import { useDevice } from '@/contexts/SessionContext';
import { useOnline } from '@/hooks/use-online';
import { failureOf } from '@/lang/failure';
import { cachedContract, rememberContract } from './contracts';
import { useOpenedComments } from './contracts-content';
import { useAppDispatch, useAppSelector } from './hooks';
import { outboxSlice, type UnsentComment } from './outbox-slice';
import type { AppThunk } from './store';

const RETRY_MS = 5000;
const { queued, dropped, marked } = outboxSlice.actions;

/** Throws a `Refusal` if the text is empty or too long. */
export const queueComment =
  (
    contractId: string,
    { versionId, eventId = null, clauseAnchor = null, parentId = null, text }: NewComment,
  ): AppThunk =>
  (dispatch, _, { crypto }) => {
    dispatch(
      queued({
        id: randomId(crypto),
        contractId,
        versionId,
        eventId,
        clauseAnchor,
        parentId,
        text: parseOrRefuse(commentTextSchema, text),
        createdAt: new Date().toISOString(),
        refusal: null,
      }),
    );
  };

/** Answers whether the comment is settled, one way or the other. */
const send =
  (comment: UnsentComment): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, device) => {
    const { id, contractId } = comment;
    try {
      const state =
        cachedContract(getState(), contractId) ?? (await fetchContract(device, contractId));
      dispatch(rememberContract(await postComment(device, state, comment)));
      dispatch(dropped(id));
    } catch (error) {
      if (mayPassLater(error)) return false;
      dispatch(marked({ id, refusal: failureOf(error) }));
    }
    return true;
  };

/** Sends the oldest comment first. Its id makes a repeat harmless. Mounted once a session. */
export function useOutbox(): void {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const next = useAppSelector(({ kept }) => kept.outbox.find(({ refusal }) => !refusal));
  useEffect(() => {
    if (!online || !next) return undefined;
    let wanted = true;
    const keepSending = async (): Promise<void> => {
      while (wanted && !(await dispatch(send(next))))
        await new Promise((resume) => setTimeout(resume, RETRY_MS));
    };
    void keepSending();
    return () => {
      wanted = false;
    };
  }, [dispatch, online, next]);
}

export type ShownComment = OpenedComment & { unsent?: UnsentComment };

const has = (comments: { id: string }[], id: string): boolean =>
  comments.some((comment) => comment.id === id);

/** A contract's comments, followed by those that have yet to leave this device. */
export function useComments(state: ContractState): ShownComment[] | undefined {
  const authorId = useDevice().user.id;
  const { data: sent } = useOpenedComments(state);
  const outbox = useAppSelector(({ kept }) => kept.outbox);
  // One that has just been sent stays in view until the server's copy of it has been opened.
  const [known, setKnown] = useState(outbox);
  const own = [...known.filter(({ id }) => !has(outbox, id) && has(state.comments, id)), ...outbox];
  if (outbox.some(({ id }) => !has(known, id))) setKnown(own);
  if (!sent) return undefined;
  const waiting = own.filter(
    ({ id, contractId }) => contractId === state.contract.id && !has(sent, id),
  );
  return [...sent, ...waiting.map((unsent) => ({ ...unsent, authorId, resolvedAt: null, unsent }))];
}
