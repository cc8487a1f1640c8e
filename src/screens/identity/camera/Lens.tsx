import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LensProps } from './Lens.types';

export function Lens({ ref, facing, onState }: LensProps): ReactNode {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    shoot: async () => (await camera.current?.takePictureAsync({ quality: 0.9 }))?.uri,
  }));
  return (
    <CameraView
      ref={camera}
      facing={facing}
      onCameraReady={() => onState('ready')}
      onMountError={() => onState('failed')}
      style={StyleSheet.absoluteFill}
    />
  );
}
