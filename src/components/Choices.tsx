import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { opacity, radius, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  detail?: string | null;
  icon?: IconName;
  disabled?: boolean;
}

export interface ChoicesProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

/** One of a few options, all in view. */
export function Choices<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              disabled={option.disabled}
              onPress={() => onChange(option.value)}
              style={styles.option}
            >
              {option.icon && (
                <Icon name={option.icon} size={22} tone={option.disabled ? 'secondary' : 'text'} />
              )}
              <Column gap="xxs" grow>
                <Text
                  variant={chosen ? 'value' : 'body'}
                  tone={option.disabled ? 'secondary' : 'text'}
                >
                  {option.label}
                </Text>
                {!!option.detail && (
                  <Text variant="note" tone="secondary">
                    {option.detail}
                  </Text>
                )}
              </Column>
              <View style={option.disabled && { opacity: opacity.disabled }}>
                <Icon
                  name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  tone={chosen ? 'text' : 'secondary'}
                />
              </View>
            </Touchable>
          );
        })}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.group,
  },
});
