import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import type { Comment } from '@giaplai/core/contracts/records/negotiation';
import type { ContractState } from '@giaplai/core/contracts/state';
import { randomId } from '@giaplai/core/crypto/ids';
import { parseOrRefuse } from '@giaplai/core/errors/refusal';
import { proseSchema } from '@giaplai/core/fields';
import { limits } from '@giaplai/core/limits';
import pMap from 'p-map';
import { z } from 'zod';
import type { Device } from '../device';
import type { Place } from '../sealing/envelope';
import { openJson, sealJson } from '../sealing/sealed-json';
import { contentKeyOf, nullIfRefused } from './content-keys';

export const commentTextSchema = proseSchema(limits.commentCharacters, 'comment_length');
const sealedCommentSchema = z.object({ text: commentTextSchema });

export interface NewComment {
  versionId: string;
  /** For a reply to a claim or another event. */
  eventId?: string | null;
  clauseAnchor?: string | null;
  parentId?: string | null;
  text: string;
  /** Keep it the same across retries, and a lost reply makes one comment. */
  id?: string;
}

/** Its text is null where it cannot be opened. */
export type OpenedComment = Omit<Comment, 'text'> & { text: string | null };

// The author, thread and clause are part of its place, so the server can change none of them.
function placeOf(
  comment: Pick<Comment, 'contractId' | 'id' | 'authorId' | 'parentId' | 'clauseAnchor'>,
): Place {
  const { contractId, id, authorId, parentId, clauseAnchor } = comment;
  return {
    contractId,
    recordId: [id, authorId, parentId, clauseAnchor].join('/'),
    purpose: 'comment',
  };
}

export async function postComment(
  device: Device,
  state: ContractState,
  comment: NewComment,
): Promise<ContractState> {
  const {
    versionId,
    eventId = null,
    clauseAnchor = null,
    parentId = null,
    id = randomId(device.crypto),
  } = comment;
  const contractId = state.contract.id;
  const key = await contentKeyOf(device, state, { versionId, eventId });
  const place = placeOf({ contractId, id, authorId: device.user.id, parentId, clauseAnchor });
  const text = await sealJson(
    device.crypto,
    key,
    place,
    parseOrRefuse(sealedCommentSchema, comment),
  );
  return device.api.call(commandEndpoints.comment, {
    contractId,
    commentId: id,
    versionId,
    eventId,
    clauseAnchor,
    parentId,
    text,
  });
}

export function openComments(
  device: Device,
  state: ContractState,
  comments: Comment[] = state.comments,
): Promise<OpenedComment[]> {
  const read = async (comment: Comment): Promise<string> => {
    const key = await contentKeyOf(device, state, comment);
    return (await openJson(device.crypto, key, placeOf(comment), comment.text, sealedCommentSchema))
      .text;
  };
  return pMap(
    comments,
    async (comment) => ({ ...comment, text: await read(comment).catch(nullIfRefused) }),
    { concurrency: 1 },
  );
}
