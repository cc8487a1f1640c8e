import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { space } from '@/theme';
import { useFieldBox } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { bareInput } from './TextField';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox({}, focused);
  return (
    <View
      style={[
        box,
        { paddingLeft: space.md, backgroundColor: palette.card },
        !focused && { borderColor: palette.border },
      ]}
    >
      <Icon name="search" size={18} tone="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={palette.secondary}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={[bareInput, { color: palette.text }]}
      />
      {!!value && (
        <IconButton
          icon="close-circle"
          variant="plain"
          tone="secondary"
          label={t('common.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
