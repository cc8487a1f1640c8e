import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { fillOf, radius, space, type Tone } from '@/theme';

export function Card({ tone, style, ...rest }: ViewProps & { tone?: Tone }): ReactNode {
  const palette = usePalette();
  const backgroundColor = tone ? fillOf(palette, tone) : palette.card;
  return <View style={[styles.card, { backgroundColor }, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.lg, gap: space.md },
});
