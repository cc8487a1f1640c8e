import type { ReactNode } from 'react';
import { useFreshAccount } from '@/session/use-fresh-account';
import { useChangeFeed } from '@/store/feed';
import { useOutbox } from '@/store/outbox';

/** What runs for as long as someone is signed in, whichever screen shows. */
export function Background(): ReactNode {
  useFreshAccount();
  useChangeFeed();
  useOutbox();
  return null;
}
