import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { opacity } from '@/theme';
import { Icon } from './Icon';
import { groupRow } from './ListGroup';
import { Touchable } from './Touchable';

interface RadioRowProps extends PropsWithChildren {
  chosen: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function RadioRow({ chosen, disabled, onPress, children }: RadioRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
      style={groupRow}
    >
      {children}
      <View style={disabled && { opacity: opacity.disabled }}>
        <Icon
          name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          tone={chosen ? 'text' : 'secondary'}
        />
      </View>
    </Touchable>
  );
}
