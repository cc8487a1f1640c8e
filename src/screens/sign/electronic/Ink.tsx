import type { Drawing } from '@giaplai/core/signing/drawing';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { brand } from '@/theme';

/** Fills its parent, which must have the colour of paper. */
export function Ink({ drawing: { width, height, path } }: { drawing: Drawing }): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <Path d={path} fill={brand.ink} />
    </Svg>
  );
}
