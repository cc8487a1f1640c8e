import type { ReactNode } from 'react';
import { InviteScreen } from '@/screens/invite/InviteScreen';

export default function Invite(): ReactNode {
  return <InviteScreen />;
}
