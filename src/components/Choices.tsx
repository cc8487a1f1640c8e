import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { RadioRow } from './RadioRow';
import { Column } from './Stack';
import { Text } from './Text';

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
            <RadioRow
              key={option.value}
              chosen={chosen}
              disabled={option.disabled}
              onPress={() => onChange(option.value)}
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
            </RadioRow>
          );
        })}
      </ListGroup>
    </View>
  );
}
