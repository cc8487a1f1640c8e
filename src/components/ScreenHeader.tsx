import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWide } from '@/hooks/use-wide';
import { layout, space } from '@/theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string | null;
  /** `tab` is a large title above the tab bar; with `none` the screen draws its own heading. */
  header?: 'back' | 'close' | 'tab' | 'none';
  /** Where leaving leads when the screen was opened by a link. */
  backTo?: Href;
  /** Replaces leaving, for a step within a screen or a question first. */
  onBack?(): void;
  actions?: ReactNode;
}

export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function ScreenHeader({
  title,
  subtitle,
  header = 'back',
  backTo,
  onBack,
  actions,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  if (header === 'none') return null;
  const large = header === 'tab';
  const marginTop = large ? space.xl : wide ? space.lg : space.sm;
  return (
    <Row wrap={large} style={{ minHeight: layout.touchTarget, marginTop }}>
      {!large && (
        <IconButton
          icon={header === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${header}`)}
          onPress={onBack ?? (() => goBack(backTo))}
        />
      )}
      {/* With large text, a tab's actions go beneath its title. */}
      <Column grow={!large} style={[{ gap: 0 }, large && { flexGrow: 1, flexShrink: 1 }]}>
        <Text
          variant={large ? 'largeTitle' : 'title'}
          heading={1}
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="note" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions && <Row gap="xs">{actions}</Row>}
    </Row>
  );
}
