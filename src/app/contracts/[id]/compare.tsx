import type { ReactNode } from 'react';
import { CompareScreen } from '@/screens/compare/CompareScreen';

export default function Compare(): ReactNode {
  return <CompareScreen />;
}
