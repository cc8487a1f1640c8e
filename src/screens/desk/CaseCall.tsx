import type { DeskCase } from '@giaplai/core/identity/desk';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useFormat } from '@/hooks/use-format';
import { CallRoom } from '../video/CallRoom';

const obstacles = { early: 'call_not_open', open: null, closed: 'call_ended' } as const;

export function CaseCall({ kyc: { id, call } }: { kyc: DeskCase }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [hasJoined, setJoined] = useState(false);
  if (!call?.isMine) return null;
  const obstacle = obstacles[call.room];
  return (
    <>
      {hasJoined && <CallRoom sessionId={id} style={{ height: 480 }} />}
      <Banner message={t('desk.callAdvice')} />
      {hasJoined ? (
        <Button variant="secondary" label={t('video.leave')} onPress={() => setJoined(false)} />
      ) : (
        <Button
          icon="videocam"
          label={t('video.join')}
          disabled={!!obstacle}
          hint={obstacle && format.error(obstacle)}
          onPress={() => setJoined(true)}
        />
      )}
    </>
  );
}
