import type { ReactNode } from 'react';
import { NegotiationScreen } from '@/screens/negotiation/NegotiationScreen';

export default function Negotiation(): ReactNode {
  return <NegotiationScreen />;
}
