import { inviteLinkDays } from '@giaplai/core/rules/links';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ActionError } from '@/components/ActionError';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/use-action';
import { shareLink } from '@/platform/share-link';

export function InviteLinkSheet({
  email,
  link,
  onClose,
}: {
  email: string;
  link: string;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const sharing = useAction(async () => {
    if ((await shareLink(link)) === 'copied') toast.show(t('common.copied'));
  });
  return (
    <Sheet
      visible
      title={t('parties.link')}
      onClose={onClose}
      footer={
        <Button
          label={t(Platform.OS === 'web' ? 'common.copy' : 'common.share')}
          onPress={sharing.run}
        />
      }
    >
      <Text tone="secondary">{t('parties.linkHint', { email, days: inviteLinkDays })}</Text>
      <Card>
        <CardRow mono label={email} value={link} />
      </Card>
      <ActionError action={sharing} />
    </Sheet>
  );
}
