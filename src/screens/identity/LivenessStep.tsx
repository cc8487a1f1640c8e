import type { EkycAttempt } from '@giaplai/client/identity/ekyc';
import { isRefusal } from '@giaplai/core/errors/refusal';
import type { Challenge, Pose } from '@giaplai/core/identity/capture';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { Icon, type IconName } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import type { ScreenHeaderProps } from '@/components/ScreenHeader';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/use-action';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useViewfinder } from './camera/use-viewfinder';

/** The preview is a mirror, so the person's left is the screen's. */
const arrows: Record<Pose, IconName> = {
  ahead: 'radio-button-on',
  left: 'arrow-back-circle',
  right: 'arrow-forward-circle',
  up: 'arrow-up-circle',
  down: 'arrow-down-circle',
};

interface LivenessStepProps extends Pick<ScreenHeaderProps, 'subtitle' | 'onBack'> {
  attempt: EkycAttempt;
  onDone(): Promise<void>;
}

export function LivenessStep({ attempt, onDone, ...heading }: LivenessStepProps): ReactNode {
  const { t } = useTranslation();
  const camera = useViewfinder('face');
  const [challenge, setChallenge] = useState<Challenge | null>(null);
  const [taken, setTaken] = useState(0);
  const pose = challenge?.poses[taken];
  useAnnouncement(pose && t(`identity.pose_${pose}`));

  const next = useAction(async () => {
    if (!challenge || !pose) {
      setTaken(0);
      return setChallenge(await attempt.drawChallenge());
    }
    try {
      await attempt.sendPose(challenge, pose, await camera.take());
    } catch (error) {
      if (isRefusal(error, 'challenge_expired')) setChallenge(null);
      // The pictures went in on an earlier try, whose answer was lost.
      if (isRefusal(error, 'kyc_session_closed')) return onDone();
      throw error;
    }
    return pose === challenge.poses.at(-1) ? onDone() : setTaken(taken + 1);
  });

  const footer = (
    <ActionButton
      action={next}
      icon={pose && 'camera'}
      label={t(pose ? 'identity.takePicture' : 'identity.ready')}
      disabled={!camera.isReady}
    />
  );
  return (
    <Screen title={t('identity.liveness')} width="narrow" footer={footer} {...heading}>
      {camera.view}
      {challenge && pose ? (
        <Column gap="xs" aria-live="polite">
          <Row justify="center">
            <Icon name={arrows[pose]} size={32} />
            <Text variant="title" heading={2} style={{ flexShrink: 1 }}>
              {t(`identity.pose_${pose}`)}
            </Text>
          </Row>
          <Text tone="secondary" centered>
            {t('identity.poseCount', { number: taken + 1, total: challenge.poses.length })}
          </Text>
        </Column>
      ) : (
        <Text tone="secondary" centered>
          {t('identity.livenessIntro')}
        </Text>
      )}
    </Screen>
  );
}
