import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { layout, radius, space } from '@/theme';
import { Column } from './Stack';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function ListGroup({ title, footer, children }: ListGroupProps): ReactNode {
  const palette = usePalette();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap="sm">
      {!!title && (
        <Text variant="caption" tone="secondary" heading={2} style={styles.inset}>
          {title}
        </Text>
      )}
      <View style={[styles.group, { backgroundColor: palette.card }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.hairline, { backgroundColor: palette.border }]} />}
            {row}
          </Fragment>
        ))}
      </View>
      {!!footer && (
        <Text variant="note" tone="secondary" style={styles.inset}>
          {footer}
        </Text>
      )}
    </Column>
  );
}

/** The shape of a row in a group. */
export const groupRow: ViewStyle = {
  minHeight: layout.control,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.md,
  paddingHorizontal: space.lg,
  paddingVertical: space.md,
  borderRadius: radius.group,
};

const styles = StyleSheet.create({
  group: { borderRadius: radius.group },
  hairline: { height: StyleSheet.hairlineWidth, marginLeft: space.lg },
  inset: { paddingHorizontal: space.lg },
});
