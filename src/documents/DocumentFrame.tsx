import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { radius } from '@/theme';

/** The card that a document lies on, also while it or its code is loading. */
export function DocumentFrame({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.frame, { backgroundColor: usePalette().card }]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: radius.group, overflow: 'hidden' },
});
