import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { space } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactNode {
  const palette = usePalette();
  return (
    <Column gap="lg" align="center" justify="center" style={styles.frame}>
      <Column
        align="center"
        justify="center"
        style={[styles.disc, { backgroundColor: palette.card }]}
      >
        <Icon name={icon} size={32} tone="secondary" />
      </Column>
      <Column gap="xs" style={styles.texts}>
        <Text variant="section" heading={2} centered>
          {title}
        </Text>
        {!!message && (
          <Text tone="secondary" centered>
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, paddingVertical: space.xxl, paddingHorizontal: space.lg },
  disc: { width: 72, height: 72, borderRadius: 36 },
  texts: { maxWidth: 360 },
});
