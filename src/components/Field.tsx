import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePalette } from '@/hooks/use-palette';
import { layout, radius } from '@/theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string | null;
  /** Already worded. */
  error?: string | null;
  optional?: boolean;
  disabled?: boolean;
}

export function FieldMessage({
  id,
  hint,
  error,
}: Pick<FieldProps, 'hint' | 'error'> & { id?: string }): ReactNode {
  useAnnouncement(error);
  if (error)
    return (
      <Text id={id} variant="note" tone="error" role="alert" aria-live="polite">
        {error}
      </Text>
    );
  return hint ? (
    <Text id={id} variant="note" tone="secondary">
      {hint}
    </Text>
  ) : null;
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  optional,
  messageId,
  children,
}: FieldProps & { messageId?: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Row wrap justify="space-between" style={{ rowGap: 0 }}>
        <Text variant="label" style={{ flexShrink: 1 }}>
          {label}
        </Text>
        {optional && (
          <Text variant="small" tone="secondary">
            {t('common.optional')}
          </Text>
        )}
      </Row>
      {children}
      <FieldMessage id={messageId} hint={hint} error={error} />
    </Column>
  );
}

/** The box that every kind of field is drawn in. */
export function useFieldBox(
  { error, disabled }: Pick<FieldProps, 'error' | 'disabled'>,
  focused = false,
): ViewStyle {
  const palette = usePalette();
  const accent = error ? palette.error : palette.primary;
  const resting = disabled ? palette.border : palette.fieldBorder;
  return {
    minHeight: layout.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: error || focused ? accent : resting,
    backgroundColor: disabled ? palette.neutralFill : palette.groupedCard,
    ...(focused && { boxShadow: `0 0 0 1px ${accent}` }),
  };
}
