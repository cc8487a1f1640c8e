import type { ReactNode } from 'react';
import { Image } from 'react-native';
import mark from '../../assets/icons/mark.png';

export function AppMark({ size }: { size: number }): ReactNode {
  return <Image source={mark} aria-hidden style={{ width: size, height: size }} />;
}
