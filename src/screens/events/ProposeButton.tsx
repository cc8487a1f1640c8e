import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useOnline } from '@/hooks/use-online';
import type { Proposal } from './event-form';
import { eventTypeLooks } from './event-looks';

/** Opens the event form on one type. */
export function ProposeButton({
  contractId,
  type,
  target,
}: Proposal & { contractId: string }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const params = { id: contractId, type, ...(target && { target }) };
  return (
    <Button
      variant="secondary"
      icon={eventTypeLooks[type].icon}
      label={t(`eventAction.${type}`)}
      disabled={!online}
      onPress={() => router.push({ pathname: '/contracts/[id]/events/new', params })}
    />
  );
}
