import type { ReactNode } from 'react';
import { usePalette } from '@/hooks/use-palette';
import { Column } from './Stack';
import { Text } from './Text';

export function Avatar({ name, size = 36 }: { name: string; size?: number }): ReactNode {
  const backgroundColor = usePalette().indicator;
  // Two letters, because a lone A or B would read as the side.
  const [first = '', ...rest] = name
    .trim()
    .split(' ')
    .map(([letter]) => letter);
  const initials = `${first}${rest.at(-1) ?? ''}`;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }}
    >
      <Text variant={size > 40 ? 'title' : 'badge'} allowFontScaling={false}>
        {initials.toUpperCase()}
      </Text>
    </Column>
  );
}
