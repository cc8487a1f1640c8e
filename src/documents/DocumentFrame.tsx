import { Suspense, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoadingState } from '@/components/LoadingState';
import { usePalette } from '@/hooks/use-palette';
import { radius } from '@/theme';

/** The card that a document lies on, also while it or its code is loading. */
export function DocumentFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.frame, { backgroundColor: usePalette().card }]}>
      <Suspense fallback={<LoadingState />}>{children}</Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: radius.group, overflow: 'hidden' },
});
