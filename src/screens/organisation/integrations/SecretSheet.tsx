import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { Sheet } from '@/components/Sheet';
import type { Action } from '@/hooks/use-action';

interface SecretSheetProps {
  title: string;
  submitLabel: string;
  submit: Action;
  secretLabel: string;
  secret: string | null;
  onClose(): void;
  children: ReactNode;
}

/** A form, and then the secret that it made. One sheet, as iOS cannot swap one modal for another. */
export function SecretSheet({
  title,
  submitLabel,
  submit,
  secretLabel,
  secret,
  onClose,
  children,
}: SecretSheetProps): ReactNode {
  const { t } = useTranslation();
  const footer = secret ? (
    <Button label={t('integrations.saved')} onPress={onClose} />
  ) : (
    <ActionButton action={submit} label={submitLabel} />
  );
  return (
    <Sheet visible title={title} onClose={onClose} footer={footer}>
      {secret ? (
        <>
          <Card>
            <CardRow mono copyable label={secretLabel} value={secret} />
          </Card>
          <Banner tone="warning" message={t('integrations.shownOnce')} />
        </>
      ) : (
        children
      )}
    </Sheet>
  );
}
