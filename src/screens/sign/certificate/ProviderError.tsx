import type { ReactNode } from 'react';
import { ActionError } from '@/components/ActionError';
import { Banner } from '@/components/Banner';
import type { ActionState } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';

/** Our verdict, and under it the provider's own words if it gave any. */
export function ProviderError({
  provider,
  action,
}: {
  provider: string;
  action: ActionState;
}): ReactNode {
  const format = useFormat();
  const words = action.error?.details.providerMessage;
  if (!words) return <ActionError action={action} />;
  return (
    <Banner
      tone="error"
      icon="alert-circle"
      title={format.error(action.error)}
      message={`${provider}: ${words}`}
    />
  );
}
