import type { ReactNode } from 'react';
import { AppTabs } from '@/navigation/AppTabs';
import { useUnreadCount } from '@/store/notices';

export default function TabsLayout(): ReactNode {
  return <AppTabs unread={useUnreadCount()} />;
}
