import type { ShownComment } from '@/store/outbox';

export interface Thread {
  first: ShownComment;
  replies: ShownComment[];
}

/** The threads on an event, or with no event, those on the contract's text. */
export function threadsOf(comments: ShownComment[], eventId: string | null): Thread[] {
  const threads = new Map<string, Thread>();
  for (const comment of comments.filter((each) => each.eventId === eventId)) {
    if (comment.parentId) threads.get(comment.parentId)?.replies.push(comment);
    else threads.set(comment.id, { first: comment, replies: [] });
  }
  return [...threads.values()];
}
