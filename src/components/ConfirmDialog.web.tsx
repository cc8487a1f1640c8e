import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import type { ConfirmDialogProps } from './ConfirmDialog.types';
import { Sheet } from './Sheet';
import { Text } from './Text';

export function ConfirmDialog({ question, onAnswer }: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), destructive } = question;
  const decline = (): void => onAnswer(false);
  return (
    <Sheet
      visible
      title={title}
      onClose={decline}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={decline} />
        </>
      }
    >
      {message ? <Text tone="secondary">{message}</Text> : null}
    </Sheet>
  );
}
