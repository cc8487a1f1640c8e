import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '@/hooks/use-action';
import { useArrivalFocus } from '@/hooks/use-arrival-focus';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useOnline } from '@/hooks/use-online';
import { SurfaceContext, usePalette } from '@/hooks/use-palette';
import { useWide } from '@/hooks/use-wide';
import { appearance } from '@/platform/appearance';
import { layout, space } from '@/theme';
import { Banner } from './Banner';
import { PullToRefresh } from './PullToRefresh';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps {
  children?: ReactNode;
  /** Stays under the header: segments, a search field. */
  pinned?: ReactNode;
  /** Stays above the keyboard and the home bar: the main action. */
  footer?: ReactNode;
  /** Off when the child is a list or a document that scrolls by itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  width?: 'narrow' | 'column' | 'wide';
  /** A grey page with white groups, as in Settings. */
  grouped?: boolean;
  /** Pull to refresh. */
  onRefresh?(): unknown;
}

export function Screen({ grouped, ...props }: ScreenProps): ReactNode {
  return (
    <SurfaceContext value={grouped ? 'grouped' : 'plain'}>
      <Frame {...props} />
    </SurfaceContext>
  );
}

function Frame({
  children,
  pinned,
  footer,
  scroll = true,
  scrollRef,
  width = 'column',
  onRefresh,
  ...heading
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const online = useOnline();
  const refresh = useAction(async () => onRefresh?.());
  const frame = useArrivalFocus();
  const { title, header, onBack } = heading;
  useHardwareBack(onBack);
  useFocusEffect(useCallback(() => appearance.setTitle(title), [title]));

  const column = [styles.column, { maxWidth: layout[width] }];
  // Only on iOS does content run on beneath the tab bar.
  const paddingBottom = header === 'tab' && Platform.OS !== 'ios' ? 0 : insets.bottom;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom,
  };
  // At a desk, a short form's button belongs under its fields and not at the foot of the window.
  const footerFollows = useWide() && width === 'narrow' && !!footer;

  return (
    <View
      ref={frame}
      role="main"
      tabIndex={Platform.select({ web: -1 })}
      style={[styles.frame, safeArea, { backgroundColor: palette.background }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[column, styles.top]}>
          <ScreenHeader {...heading} />
          {!online && <Banner tone="warning" icon="cloud-offline" message={t('common.offline')} />}
          {pinned}
        </View>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={Platform.select({ web: 0 })}
            keyboardShouldPersistTaps="handled"
            style={footerFollows && styles.hugging}
            contentContainerStyle={[column, styles.content]}
            refreshControl={
              onRefresh && <PullToRefresh refreshing={refresh.busy} onRefresh={refresh.run} />
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {footer && (
          <View
            style={[
              styles.footer,
              footerFollows && styles.following,
              { borderColor: palette.border },
            ]}
          >
            <View style={[column, styles.actions]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: layout.gutter },
  top: { gap: space.md, paddingBottom: space.sm },
  content: { flexGrow: 1, gap: space.xl, paddingTop: space.sm, paddingBottom: space.xl },
  footer: { borderTopWidth: StyleSheet.hairlineWidth, paddingVertical: space.md },
  hugging: { flexGrow: 0 },
  following: { borderTopWidth: 0, paddingTop: space.sm },
  actions: { gap: space.sm },
});
