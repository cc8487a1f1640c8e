import { createContext, useEffect, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, type ViewProps } from 'react-native';
import { Column } from './Stack';

/** A phone has no `inert`, so there each field that takes keys reads this. */
export const FrozenContext = createContext(false);

/** A form that takes no input while it is being sent, since a change made then would be lost. */
export function Freezable({ frozen, style, ...rest }: ViewProps & { frozen: boolean }): ReactNode {
  useEffect(() => {
    if (frozen) Keyboard.dismiss();
  }, [frozen]);
  return (
    <FrozenContext value={frozen}>
      <Column
        gap="lg"
        collapsable={false}
        style={[style, frozen && styles.untouchable]}
        {...Platform.select({ web: { inert: frozen } })}
        {...rest}
      />
    </FrozenContext>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
