import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/theme';
import { Field, useFieldBox, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  shown: string | null | undefined;
  placeholder?: string;
  icon: IconName;
  onOpen(): void;
  onClear?(): void;
}

/** A field whose value is picked and not typed. */
export function PickerField({
  shown,
  placeholder,
  icon,
  onOpen,
  onClear,
  ...field
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const box = useFieldBox(field);
  return (
    <Field {...field}>
      <View style={box}>
        <Touchable
          aria-label={shown ? `${field.label}: ${shown}` : field.label}
          aria-haspopup="dialog"
          disabled={field.disabled}
          onPress={onOpen}
          style={styles.opener}
        >
          <Text tone={shown && !field.disabled ? 'text' : 'secondary'} style={styles.value}>
            {shown ?? placeholder ?? t('common.choose')}
          </Text>
          <Icon name={icon} size={18} tone="secondary" />
        </Touchable>
        {onClear && !!shown && (
          <IconButton
            icon="close-circle"
            variant="plain"
            tone="secondary"
            label={t('common.clear')}
            disabled={field.disabled}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.row,
  },
  value: { flex: 1 },
});
