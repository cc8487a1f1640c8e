import type { EkycAttempt } from '@giaplai/client/identity/ekyc';
import type { CardSide } from '@giaplai/core/identity/capture';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ActionError } from '@/components/ActionError';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import type { ScreenHeaderProps } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/use-action';
import { pickCardPicture } from './camera/pictures';
import { useViewfinder } from './camera/use-viewfinder';
import { Picture } from './Picture';

interface CardStepProps extends Pick<ScreenHeaderProps, 'subtitle' | 'onBack'> {
  attempt: EkycAttempt;
  side: CardSide;
  onDone(): void;
}

export function CardStep({ attempt, side, onDone, ...heading }: CardStepProps): ReactNode {
  const { t } = useTranslation();
  const [picture, setPicture] = useState<Uint8Array | null>(null);
  const send = useAction(async (bytes: Uint8Array) => {
    await attempt.sendCard(side, bytes);
    onDone();
  });
  const title = t(`identity.${side}`);
  if (!picture) return <Framing title={title} onTaken={setPicture} {...heading} />;

  const retake = (): void => {
    send.reset();
    setPicture(null);
  };
  const footer = (
    <>
      <ActionError action={send} />
      <Button label={t('identity.usePicture')} busy={send.busy} onPress={() => send.run(picture)} />
      <Button variant="plain" label={t('identity.retake')} disabled={send.busy} onPress={retake} />
    </>
  );
  return (
    <Screen title={title} width="narrow" footer={footer} {...heading}>
      <Picture bytes={picture} label={title} aspectRatio={4 / 3} />
      <Text centered>{t('identity.checkPicture')}</Text>
    </Screen>
  );
}

function Framing({
  onTaken,
  ...heading
}: ScreenHeaderProps & { onTaken(picture: Uint8Array | null): void }): ReactNode {
  const { t } = useTranslation();
  const camera = useViewfinder('card');
  const take = useAction(async (source: () => Promise<Uint8Array | null>) =>
    onTaken(await source()),
  );
  const footer = (
    <>
      <ActionError action={take} />
      <Button
        icon="camera"
        label={t('identity.takePicture')}
        busy={take.busy}
        disabled={!camera.isReady}
        onPress={() => take.run(camera.take)}
      />
      <Button
        variant="plain"
        label={t(Platform.OS === 'web' ? 'identity.choosePhoto' : 'identity.cameraApp')}
        onPress={() => take.run(pickCardPicture)}
      />
    </>
  );
  return (
    <Screen width="narrow" footer={footer} {...heading}>
      {camera.view}
      <Text tone="secondary" centered>
        {t('identity.frameCard')}
      </Text>
    </Screen>
  );
}
