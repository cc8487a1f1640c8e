import { useEffect } from 'react';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useAccess } from '@/contexts/SessionContext';
import { crashReports } from '@/platform/crash-reports';

/** Crash reports are on only while someone who agreed to them is signed in. */
export function useCrashConsent(): void {
  const userId = useAccess().current?.user.id;
  const { crashReportConsents } = usePreferences();
  const agreed = !!userId && !!crashReportConsents?.[userId];
  useEffect(() => {
    crashReports.setAgreed(agreed).catch(console.warn);
  }, [agreed]);
}
