import moment from 'moment';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';

/** Counts by this device's clock, which need not agree with the server's. */
export function TimeLeft({ seconds: atFirst }: { seconds: number }): ReactNode {
  const { t } = useTranslation();
  const [endsAt] = useState(() => Date.now() + atFirst * 1000);
  const [seconds, setSeconds] = useState(atFirst);
  useEffect(() => {
    const timer = setInterval(
      () => setSeconds(Math.max(0, Math.round((endsAt - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, [endsAt]);
  return (
    <Row justify="center">
      <Icon name="time-outline" tone="secondary" />
      <Text role="timer" variant="note" tone="secondary" style={{ fontVariant: ['tabular-nums'] }}>
        {t('certificate.timeLeft', { time: moment.utc(seconds * 1000).format('m:ss') })}
      </Text>
    </Row>
  );
}
