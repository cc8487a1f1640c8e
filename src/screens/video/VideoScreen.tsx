import { consentIn } from '@giaplai/client/identity/ekyc';
import { isRefusal } from '@giaplai/core/errors/refusal';
import type { KycConsent } from '@giaplai/core/identity/session';
import type { Slot } from '@giaplai/core/identity/video';
import { videoEndpoints } from '@giaplai/core/identity/video-endpoints';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useFormat } from '@/hooks/use-format';
import { signalChange } from '@/store/feed-signals';
import { ConsentStep } from '../identity/ConsentStep';
import { WithStanding, type StandingProps } from '../identity/WithStanding';
import { BackToIdentity } from './BackToIdentity';
import { BookedCall } from './BookedCall';
import { SlotPicker } from './SlotPicker';

export function VideoScreen(): ReactNode {
  return <WithStanding screen={Video} />;
}

function Video({ standing, refetch }: StandingProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { api } = useDevice();
  const [wanted, setWanted] = useState<Slot | null>(null);
  const [isMoving, setMoving] = useState(false);
  const { booking, kycMethod } = standing;

  async function book({ id: slotId }: Slot, consent?: KycConsent): Promise<void> {
    try {
      await api.call(videoEndpoints.book, { slotId, consent });
      await refetch();
      setMoving(false);
    } catch (error) {
      if (!isRefusal(error, 'slot_taken')) throw error;
      toast.error(error);
      signalChange('slots');
    }
    setWanted(null);
  }

  if (kycMethod === 'video') return <BackToIdentity />;
  if (booking && isMoving)
    return <SlotPicker isMoving onPick={book} onBack={() => setMoving(false)} />;
  if (booking)
    return <BookedCall booking={booking} onMove={() => setMoving(true)} refetch={refetch} />;
  if (!wanted) return <SlotPicker onPick={async (slot) => setWanted(slot)} />;
  return (
    <ConsentStep
      method="video"
      standing={standing}
      submitLabel={t('video.bookAt', { time: format.dateTime(wanted.startsAt) })}
      onConsent={(language) => book(wanted, consentIn(language))}
      onBack={() => setWanted(null)}
    />
  );
}
