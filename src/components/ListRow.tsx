import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { opacity, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { groupRow } from './ListGroup';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  /** A second line. */
  detail?: string | null;
  /** At the end of the row: text, or a badge. */
  value?: ReactNode;
  icon?: IconName;
  onPress?(): void;
  destructive?: boolean;
  disabled?: boolean;
  /** A control of its own, outside the row's tap area. */
  trailing?: ReactNode;
}

export function ListRow({
  label,
  detail,
  value,
  icon,
  onPress,
  destructive,
  disabled,
  trailing,
}: ListRowProps): ReactNode {
  const tone = destructive ? 'error' : 'text';
  const content = (
    <>
      {icon && <Icon name={icon} size={22} tone={tone} />}
      <Row grow wrap justify="space-between" style={styles.texts}>
        <Column gap="xxs" style={styles.label}>
          <Text tone={tone}>{label}</Text>
          {!!detail && (
            <Text variant="note" tone="secondary">
              {detail}
            </Text>
          )}
        </Column>
        {typeof value === 'string' ? (
          <Text tone="secondary" style={styles.label}>
            {value}
          </Text>
        ) : (
          value
        )}
      </Row>
      {onPress && !destructive && !trailing && (
        <Icon name="chevron-forward" size={18} tone="secondary" />
      )}
    </>
  );
  return (
    <Row gap="xxs" style={!!trailing && styles.beforeControl}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          disabled={disabled}
          style={[groupRow, styles.row, disabled && { opacity: opacity.disabled }]}
        >
          {content}
        </Touchable>
      ) : (
        <View style={[groupRow, styles.row]}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
  texts: { rowGap: space.xxs },
  label: { flexShrink: 1, maxWidth: '100%' },
  beforeControl: { paddingRight: space.sm },
});
