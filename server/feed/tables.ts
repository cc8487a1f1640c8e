export type Topic = 'contract' | 'notices' | 'account';

export interface FeedTables {
  /** The latest change to each thing that a user follows, so it grows no faster than their list. */
  feed: {
    userId: string;
    topic: Topic;
    /** The contract concerned, or else the user. */
    subjectId: string;
    revision: number;
    lost: boolean;
    /** Null until a reader has numbered it. */
    position: number | null;
  };
}
