import type { Contract } from '@giaplai/core/contracts/records/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Timeline from 'react-native-timeline-flatlist';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';
import { fillOf, space } from '@/theme';
import { standingLooks, type Look } from './standing';

const SHOWN_AT_FIRST = 6;
const DISC = 28;
const LINE = 2;

interface Step extends Look {
  title: string;
  time: string;
}

function useSteps({ timeline, abandonedBecause }: Contract): Step[] {
  const { t } = useTranslation();
  const format = useFormat();
  return timeline
    .map(({ status, at }) => {
      const standing = status === 'cancelled' && abandonedBecause ? 'not_concluded' : status;
      return {
        ...standingLooks[standing],
        title: t(`status.${standing}`),
        time: format.dateTime(at),
      };
    })
    .reverse();
}

/** Reads the palette itself, because the library keeps the render functions that it first gets. */
function Disc({ icon, tone }: Look): ReactNode {
  return (
    <View style={[styles.disc, { backgroundColor: fillOf(usePalette(), tone) }]}>
      <Icon name={icon} size={16} tone={tone} />
    </View>
  );
}

export function StatusTimeline({ contract }: { contract: Contract }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const steps = useSteps(contract);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <Section title={t('contract.timeline')} icon="time-outline">
      <Card style={styles.card}>
        <Timeline
          data={steps.slice(0, shown)}
          isUsingFlatlist={false}
          showTime={false}
          lineWidth={LINE}
          lineColor={palette.border}
          style={styles.natural}
          rowContainerStyle={styles.natural}
          eventContainerStyle={styles.event}
          eventDetailStyle={styles.detail}
          renderCircle={({ icon, tone }: Step, index) => (
            <Disc icon={icon} tone={index === 0 ? tone : 'neutral'} />
          )}
          renderDetail={({ title, time }: Step, index) => (
            <>
              <Text variant={index === 0 ? 'value' : 'body'}>{title}</Text>
              <Text variant="small" tone="secondary">
                {time}
              </Text>
            </>
          )}
        />
      </Card>
      {steps.length > shown && (
        <Button
          variant="plain"
          label={t('contract.showAll', { number: steps.length })}
          onPress={() => setShown(Infinity)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  // The library's rows fill their parent, which inside a scrolling page has no height.
  natural: { flex: 0, flexBasis: 'auto' },
  event: { marginLeft: (DISC - LINE) / 2, paddingLeft: DISC / 2 + space.md },
  detail: { paddingTop: space.xxs, paddingBottom: space.lg },
  disc: {
    position: 'absolute',
    left: 0,
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
