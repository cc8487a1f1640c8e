import { useEffect, type ReactNode } from 'react';
import { useSession } from '@/contexts/SessionContext';
import { useOnline } from '@/hooks/use-online';
import { useChangeFeed } from '@/store/feed';
import { useOutbox } from '@/store/outbox';

/** What runs for as long as someone is signed in, whichever screen shows. */
export function Background(): ReactNode {
  const { refreshUser } = useSession();
  const online = useOnline();
  useChangeFeed();
  useOutbox();
  useEffect(() => {
    // The stored profile serves until the server answers.
    if (online) refreshUser().catch(() => undefined);
  }, [online, refreshUser]);
  return null;
}
