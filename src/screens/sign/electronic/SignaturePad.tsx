import { useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useFieldBox } from '@/components/Field';
import { Text } from '@/components/Text';
import { brand, palettes, space } from '@/theme';
import { Ink } from './Ink';
import { drawingOf, sheet, type Point, type Stroke } from './strokes';

interface SignaturePadProps {
  strokes: Stroke[];
  error: string | null;
  /** While the drawing is being sent, since a later stroke would show and not be signed. */
  frozen: boolean;
  onChange: Dispatch<SetStateAction<Stroke[]>>;
}

const within = (value: number, limit: number): number => Math.min(Math.max(value, 0), limit);

/** Chromium takes a quick last stroke for a fling, and then drops the tap that follows it. */
function keepTouchesFromBrowser(pad: View | null): void {
  if (Platform.OS !== 'web' || !(pad instanceof HTMLElement)) return;
  pad.addEventListener('touchmove', (event) => event.preventDefault(), { passive: false });
}

export function SignaturePad({ strokes, error, frozen, onChange }: SignaturePadProps): ReactNode {
  const { t } = useTranslation();
  const box = useFieldBox({ error });
  const [width, setWidth] = useState<number>(sheet.width);
  const scale = sheet.width / width;

  const pointOf = ({ nativeEvent }: GestureResponderEvent): Point => [
    within(nativeEvent.locationX * scale, sheet.width),
    within(nativeEvent.locationY * scale, sheet.height),
  ];
  const begin = (event: GestureResponderEvent): void => {
    const point = pointOf(event);
    onChange((drawn) => [...drawn, [point]]);
  };
  const extend = (event: GestureResponderEvent): void => {
    const point = pointOf(event);
    onChange((drawn) => [...drawn.slice(0, -1), [...(drawn.at(-1) ?? []), point]]);
  };

  return (
    <View
      ref={keepTouchesFromBrowser}
      accessible
      role="img"
      aria-label={t('electronic.draw')}
      style={[box, styles.pad]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => !frozen}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={extend}
    >
      <View style={[styles.layer, styles.guide]}>
        <Text variant="note" centered style={styles.line}>
          {t('electronic.draw')}
        </Text>
      </View>
      <View style={styles.layer}>
        <Ink drawing={drawingOf(strokes)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    width: '100%',
    aspectRatio: sheet.width / sheet.height,
    backgroundColor: brand.paper,
    ...Platform.select<object>({
      web: { touchAction: 'none', userSelect: 'none', cursor: 'crosshair' },
    }),
  },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  guide: { justifyContent: 'flex-end', paddingHorizontal: space.xl, paddingBottom: space.md },
  line: {
    color: palettes.light.secondary,
    borderColor: palettes.light.border,
    borderTopWidth: 1,
    paddingTop: space.xs,
  },
});
