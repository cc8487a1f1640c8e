import type { ReactNode } from 'react';
import { useUnreadCount } from '@/store/notices';
import { AppTabs } from './AppTabs';

export function TabsLayout(): ReactNode {
  return <AppTabs unread={useUnreadCount()} />;
}
