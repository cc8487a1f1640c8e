import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type RefreshControlProps } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { space } from '@/theme';

const FULL_PULL = 100;
const DISC = 40;

const isScrolled = (target: EventTarget): boolean =>
  target instanceof Element && target.scrollTop > 0;

/** react-native-web's RefreshControl does nothing. A ScrollView puts itself inside this one. */
export function PullToRefresh({
  refreshing,
  onRefresh,
  style,
  children,
}: RefreshControlProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const frame = useRef<HTMLElement & View>(null);
  const [pulled, setPulled] = useState(0);
  const refresh = useEffectEvent(() => onRefresh?.());

  useEffect(() => {
    const scroller: unknown = frame.current?.firstElementChild;
    if (!(scroller instanceof HTMLElement)) return undefined;
    // The browser's own pull would reload the page.
    scroller.style.overscrollBehaviorY = 'contain';
    let start: Touch | undefined;
    let fraction = 0;
    const begin = (event: TouchEvent): void => {
      const isAtTop = !event.composedPath().some(isScrolled);
      start = isAtTop && event.touches.length === 1 ? event.touches[0] : undefined;
      setPulled((fraction = 0));
    };
    const move = ({ touches }: TouchEvent): void => {
      if (!start || !touches[0]) return;
      const down = touches[0].clientY - start.clientY;
      const across = Math.abs(touches[0].clientX - start.clientX);
      // A finger that began by scrolling is not pulling when it comes back.
      if (isScrolled(scroller)) start = undefined;
      setPulled((fraction = start && down > across ? Math.min(down / FULL_PULL, 1) : 0));
    };
    const end = ({ type }: TouchEvent): void => {
      if (type === 'touchend' && fraction === 1) refresh();
      setPulled((fraction = 0));
    };
    const listening = new AbortController();
    const options = { passive: true, signal: listening.signal };
    scroller.addEventListener('touchstart', begin, options);
    scroller.addEventListener('touchmove', move, options);
    scroller.addEventListener('touchend', end, options);
    scroller.addEventListener('touchcancel', end, options);
    return () => listening.abort();
  }, []);

  const shown = refreshing ? 1 : pulled;
  const look = {
    opacity: shown,
    top: shown * space.xl,
    backgroundColor: palette.sheet,
    borderColor: palette.border,
  };
  return (
    <View ref={frame} style={style}>
      {children}
      {shown > 0 && (
        <ActivityIndicator
          aria-label={t('common.refreshing')}
          animating={shown === 1}
          hidesWhenStopped={false}
          color={palette.text}
          style={[styles.disc, look]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    alignSelf: 'center',
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    borderWidth: StyleSheet.hairlineWidth,
    pointerEvents: 'none',
  },
});
