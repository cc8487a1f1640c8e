import { CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ScanLensProps } from './ScanLens.types';

export function ScanLens({ onCode, onFailure }: ScanLensProps): ReactNode {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
