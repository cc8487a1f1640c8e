import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePalette } from '@/hooks/use-palette';
import { fillOf, radius, space, type Tone } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, toneIcons, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon = toneIcons[tone],
  action,
}: BannerProps): ReactNode {
  const backgroundColor = fillOf(usePalette(), tone);
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <Row
      align="flex-start"
      style={[styles.banner, action && styles.aboveAction, { backgroundColor }]}
    >
      <Icon name={icon} tone={tone} />
      <Column gap="xxs" grow>
        <Column
          gap="xxs"
          accessible
          role={tone === 'error' ? 'alert' : 'status'}
          aria-live="polite"
        >
          {!!title && (
            <Text variant="segment" tone={tone === 'neutral' ? 'text' : tone}>
              {title}
            </Text>
          )}
          <Text variant="note">{message}</Text>
        </Column>
        {action && <Button variant="plain" compact {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.row, padding: space.md },
  aboveAction: { paddingBottom: space.xxs },
});
