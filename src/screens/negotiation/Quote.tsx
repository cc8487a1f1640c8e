import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePalette } from '@/hooks/use-palette';
import { space } from '@/theme';
import type { Passage } from './use-discussion';

export function Quote({ name, text, onPress }: Partial<Passage> & { onPress?(): void }): ReactNode {
  const style = [styles.quote, { borderColor: usePalette().fieldBorder }];
  const content = (
    <>
      {!!name && (
        <Text variant="segment" tone={onPress ? 'primary' : 'text'}>
          {name}
        </Text>
      )}
      {!!text && (
        <Text variant="note" tone="secondary" numberOfLines={onPress ? 2 : 4}>
          {text}
        </Text>
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  quote: { justifyContent: 'center', borderLeftWidth: 2, paddingLeft: space.md },
});
