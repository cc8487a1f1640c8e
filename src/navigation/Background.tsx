import { useEffect, type ReactNode } from 'react';
import { prepareOfflineStart } from '@/platform/offline-start';
import { useFreshAccount } from '@/session/use-fresh-account';
import { useChangeFeed } from '@/store/feed';
import { useOrganisationUpkeep } from '@/store/organisations';
import { useOutbox } from '@/store/outbox';
import { useUnsentDrafts } from '@/store/unsent-drafts';

/** What runs for as long as someone is signed in, whichever screen shows. */
export function Background(): ReactNode {
  useFreshAccount();
  useChangeFeed();
  useOutbox();
  useOrganisationUpkeep();
  useUnsentDrafts();
  useEffect(() => prepareOfflineStart(), []);
  return null;
}
