import type { ReactNode } from 'react';
import { usePalette } from '@/hooks/use-palette';
import { Column } from './Stack';
import { Text } from './Text';

export function Avatar({ name, size = 36 }: { name: string; size?: number }): ReactNode {
  const backgroundColor = usePalette().indicator;
  // People in Vietnam go by their given name, which comes last.
  const [initial = ''] = name.trim().split(' ').at(-1) ?? '';
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }}
    >
      <Text variant={size > 40 ? 'title' : 'segment'} allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </Column>
  );
}
