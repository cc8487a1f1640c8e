import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';
import type { LensProps } from './Lens.types';

/** expo-camera leaves a browser at 640×480, in which a card's QR code cannot be read. */
export function Lens({ ref, facing, onState }: LensProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const isSelfie = facing === 'front';

  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({
      video: isSelfie
        ? { facingMode: 'user', width: 1280, height: 720 }
        : { facingMode: 'environment', width: 2560, height: 1440 },
    });
    opening.then(
      (media) => video.current && (video.current.srcObject = media),
      () => onState('failed'),
    );
    const close = (media: MediaStream): void => media.getTracks().forEach((track) => track.stop());
    return () => void opening.then(close, () => undefined);
  }, [isSelfie, onState]);

  useImperativeHandle(ref, () => ({
    async shoot() {
      if (!video.current) return undefined;
      const canvas = new OffscreenCanvas(video.current.videoWidth, video.current.videoHeight);
      canvas.getContext('2d')?.drawImage(video.current, 0, 0);
      return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 }));
    },
  }));

  return (
    <video
      ref={video}
      autoPlay
      playsInline
      muted
      onLoadedData={() => onState('ready')}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        scale: isSelfie ? '-1 1' : undefined,
      }}
    />
  );
}
