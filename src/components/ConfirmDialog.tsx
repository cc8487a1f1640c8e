import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Alert } from 'react-native';
import type { ConfirmDialogProps } from './ConfirmDialog.types';

export function ConfirmDialog({ question, onAnswer }: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const cancelLabel = question.cancelLabel ?? t('common.cancel');
  useEffect(() => {
    const decline = (): void => onAnswer(false);
    Alert.alert(
      question.title,
      question.message,
      [
        { text: cancelLabel, style: 'cancel', onPress: decline },
        {
          text: question.confirmLabel,
          style: question.destructive ? 'destructive' : 'default',
          onPress: () => onAnswer(true),
        },
      ],
      { cancelable: true, onDismiss: decline },
    );
  }, [question, cancelLabel, onAnswer]);
  return null;
}
