import { refuseUnless } from '@giaplai/core/errors/refusal';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ActionError } from '@/components/ActionError';
import { failureOf } from '@/lang/failure';
import { haptics } from '@/platform/haptics';
import { brand, radius } from '@/theme';
import { Lens } from './Lens';
import type { LensHandle } from './Lens.types';
import { framings, scaleDown } from './pictures';

/** The card's outline has a real card's proportions, 85.6 by 54. */
const guides = {
  card: {
    height: 300,
    outline:
      'M42 41.5h316a14 14 0 0 1 14 14v189a14 14 0 0 1-14 14H42a14 14 0 0 1-14-14v-189a14 14 0 0 1 14-14Z',
  },
  face: { height: 400, outline: 'M200 32a128 168 0 0 0 0 336a128 168 0 0 0 0-336Z' },
};

export interface Viewfinder {
  view: ReactNode;
  isReady: boolean;
  take(): Promise<Uint8Array>;
}

export function useViewfinder(subject: keyof typeof framings): Viewfinder {
  const { t } = useTranslation();
  const lens = useRef<LensHandle>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const { height, outline } = guides[subject];

  async function take(): Promise<Uint8Array> {
    const uri = await lens.current?.shoot().catch(() => undefined);
    refuseUnless(uri, 'camera_failed');
    haptics.tap();
    return scaleDown(uri, framings[subject]);
  }

  const view =
    state === 'failed' ? (
      <ActionError
        action={{ error: failureOf('camera_failed'), retry: () => setState('starting') }}
      />
    ) : (
      <View
        accessible
        role="img"
        aria-label={t('identity.viewfinder')}
        style={[styles.frame, { aspectRatio: framings[subject].aspectRatio }]}
      >
        <Lens ref={lens} facing={subject === 'face' ? 'front' : 'back'} onState={setState} />
        <Svg
          viewBox={`0 0 400 ${height}`}
          width="100%"
          height="100%"
          style={StyleSheet.absoluteFill}
        >
          <Path
            d={`M-1-1H401V401H-1Z${outline}`}
            fillRule="evenodd"
            fill={brand.ink}
            fillOpacity={0.6}
          />
          <Path d={outline} fill="none" stroke={brand.paper} strokeWidth={3} />
        </Svg>
      </View>
    );
  return { view, isReady: state === 'ready', take };
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    borderRadius: radius.group,
    overflow: 'hidden',
    backgroundColor: brand.ink,
  },
});
