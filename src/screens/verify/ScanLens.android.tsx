import { CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { documentEngine } from '@/documents/engine/document-engine';
import { discard } from '@/screens/identity/camera/discard';
import type { ScanLensProps } from './ScanLens.types';

/** Enough for the code on a whole A4 page. A camera without this size takes the nearest. */
const STILL_SIZE = '1600x1200';
const PAUSE_MS = 200;
/** A still also fails when the app leaves the foreground, and then the next one works. */
const FAILURES_IN_A_ROW = 5;

async function codesInView(camera: CameraView | null): Promise<string[]> {
  const still = await camera?.takePictureAsync({ base64: true, quality: 0.7, shutterSound: false });
  if (still) discard(still.uri);
  return still?.base64 ? documentEngine.run('readQrCodes', still.base64) : [];
}

/** Reads stills, because expo-camera's own scanner on Android is ML Kit, which reports to Google. */
export function ScanLens({ onCode, onFailure }: ScanLensProps): ReactNode {
  const camera = useRef<CameraView>(null);
  const [isReady, setReady] = useState(false);
  const report = useEffectEvent(onCode);
  const giveUp = useEffectEvent(onFailure);

  useEffect(() => {
    if (!isReady) return undefined;
    let isShown = true;
    async function scan(): Promise<void> {
      for (let failures = 0; failures < FAILURES_IN_A_ROW;) {
        await new Promise((resume) => setTimeout(resume, PAUSE_MS));
        const codes = await codesInView(camera.current).catch(() => null);
        if (!isShown) return;
        codes?.forEach((text) => report(text));
        failures = codes ? 0 : failures + 1;
      }
      giveUp();
    }
    void scan();
    return () => {
      isShown = false;
    };
  }, [isReady]);

  return (
    <CameraView
      ref={camera}
      facing="back"
      pictureSize={STILL_SIZE}
      animateShutter={false}
      onCameraReady={() => setReady(true)}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
