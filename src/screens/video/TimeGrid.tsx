import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';
import { radius, space } from '@/theme';

interface TimeGridProps {
  times: string[];
  value: string;
  onChange(time: string): void;
}

export function TimeGrid({ times, value, onChange }: TimeGridProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  return (
    <Column>
      <Text variant="label" tone="secondary">
        {t('video.times')}
      </Text>
      <Row wrap role="radiogroup" aria-label={t('video.times')}>
        {times.map((time) => (
          <Touchable
            key={time}
            role="radio"
            aria-checked={time === value}
            onPress={() => onChange(time)}
            style={[
              styles.time,
              { backgroundColor: time === value ? palette.text : palette.neutralFill },
            ]}
          >
            <Text variant="value" tone={time === value ? 'inverse' : 'text'}>
              {format.time(time)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  time: {
    minWidth: '23%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.row,
  },
});
