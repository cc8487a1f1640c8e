import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { textScale } from '@/platform/text-scale';
import type { Tone } from '@/theme';
import { Icon, toneIcons, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Outcome {
  title: string;
  tone: Tone;
  icon?: IconName;
}

/** The answer, before any detail. */
export function Verdict({
  title,
  tone,
  icon = toneIcons[tone],
  subject,
}: Outcome & { subject?: string | null }): ReactNode {
  return (
    <Column gap="xs" align="center" aria-live="polite">
      <Icon name={icon} size={56} tone={tone} />
      <Text variant="verdict" tone={tone} heading={2} centered maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      {!!subject && (
        <Text variant="subject" tone="secondary" centered style={styles.contained}>
          {subject}
        </Text>
      )}
    </Column>
  );
}

export interface CaptionedVerdict extends Outcome {
  caption: string;
}

export function VerdictRow({ verdicts }: { verdicts: readonly CaptionedVerdict[] }): ReactNode {
  // With large text the columns wrap, so that words need not.
  const flexBasis = 96 * useWindowDimensions().fontScale * textScale;
  return (
    <Row wrap align="flex-start" aria-live="polite">
      {verdicts.map(({ caption, title, tone, icon = toneIcons[tone] }) => (
        <Column
          key={caption}
          accessible
          role="group"
          aria-label={`${caption}: ${title}`}
          gap="xs"
          align="center"
          style={{ flexGrow: 1, flexBasis }}
        >
          <Text variant="caption" tone="secondary" centered>
            {caption}
          </Text>
          <Icon name={icon} size={32} tone={tone} />
          <Text variant="subject" tone={tone} centered>
            {title}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ contained: { maxWidth: '100%' } });
