import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { goBack } from '@/components/ScreenHeader';
import { useSession } from '@/contexts/SessionContext';
import { haptics } from '@/platform/haptics';

const VERDICT_SHOWN_MS = 2000;

/** Goes on to whatever asked for verification, or else to Contracts. */
export function useLeaveOnceVerified(): void {
  const { kycMethod } = useSession().user;
  const [methodOnArrival] = useState(kycMethod);
  const isDone = useIsFocused() && kycMethod !== null && kycMethod !== methodOnArrival;
  useEffect(() => {
    if (!isDone) return undefined;
    haptics.success();
    const timer = setTimeout(() => goBack(), VERDICT_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [isDone]);
}
