import { signingCodeRules } from '@giaplai/core/signing/endpoints';
import moment from 'moment';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountdownCircleTimer, type ColorFormat } from 'react-native-countdown-circle-timer';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Verdict } from '@/components/Verdict';
import { usePalette } from '@/hooks/use-palette';

const LOCK_SECONDS = signingCodeRules.lockMinutes * 60;

export function LockCountdown({ endsAt, onEnd }: { endsAt: number; onEnd(): void }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [atFirst] = useState(() => Math.max(1, Math.ceil((endsAt - Date.now()) / 1000)));
  const [seconds, setSeconds] = useState(atFirst);
  const time = moment.utc(seconds * 1000).format('mm:ss');
  return (
    <Column gap="xl" align="center">
      <Verdict tone="error" icon="lock-closed" title={t('sign.locked')} />
      <CountdownCircleTimer
        isPlaying
        duration={LOCK_SECONDS}
        initialRemainingTime={atFirst}
        updateInterval={1}
        size={160}
        strokeWidth={8}
        colors={palette.error as ColorFormat}
        trailColor={palette.border as ColorFormat}
        onUpdate={setSeconds}
        onComplete={() => {
          onEnd();
        }}
      >
        {() => (
          <Text
            role="timer"
            variant="verdict"
            maxFontSizeMultiplier={1.5}
            style={{ fontVariant: ['tabular-nums'] }}
          >
            {time}
          </Text>
        )}
      </CountdownCircleTimer>
      <Text tone="secondary" centered>
        {t('sign.lockedHint', { time })}
      </Text>
    </Column>
  );
}
