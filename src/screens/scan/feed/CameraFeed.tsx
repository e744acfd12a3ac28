import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { FeedProps } from './feedProps';

const FOOD_CODES: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a'] };
const PHOTO_QUALITY = 0.9;

/** Leaves `autofocus` off, which means continuous, and `ratio` unset, which would letterbox Android's preview. */
export function CameraFeed({ ref, torch, onStart, onFailure, onSighting }: FeedProps): ReactElement {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(
    ref,
    () => ({
      takePhoto: async () => {
        const photo = await camera.current?.takePictureAsync({ quality: PHOTO_QUALITY, shutterSound: false });
        if (!photo) throw new Error('The camera has stopped');
        return photo;
      },
    }),
    [],
  );

  // Always passed: adding or removing this handler restarts Android's camera.
  const report = ({ data, bounds }: BarcodeScanningResult): void =>
    onSighting?.({ data, bounds: bounds && { ...bounds.origin, ...bounds.size } });

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      animateShutter={false}
      barcodeScannerSettings={FOOD_CODES}
      onBarcodeScanned={report}
      onCameraReady={() => onStart({ hasTorch: true })}
      onMountError={onFailure}
    />
  );
}
