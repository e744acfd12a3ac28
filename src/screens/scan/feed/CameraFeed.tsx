import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Symbology } from '../../../domain/barcodes/barcode';
import { productNumberIn } from '../../../domain/barcodes/gs1';
import { cameraTraits } from './cameraTraits';
import type { FeedProps } from './feedProps';
import { InTurn } from './InTurn';

const BARS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };
const ALL_CODES: BarcodeSettings = { barcodeTypes: [...BARS.barcodeTypes, 'qr', 'datamatrix'] };
const SYMBOLOGIES: Record<string, Symbology> = {
  ean8: 'ean8',
  upc_e: 'upcE',
  qr: 'square',
  datamatrix: 'square',
};
/** This many pictures in a row with only an advertising code may mean that it hides the product's. */
const HIDDEN_AFTER_PICTURES = 10;
const PHOTO_QUALITY = 0.9;

/** Leaves `autofocus` off, which means continuous, and `ratio` unset, which would letterbox Android's preview. */
export function CameraFeed({ ref, target, torch, onStart, onFailure, onSighting }: FeedProps): ReactElement {
  const camera = useRef<CameraView>(null);
  const [readsOnlyBars, setReadsOnlyBars] = useState(false);
  const uselessPictures = useRef(0);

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
  const report = ({ type, data: displayed, raw, bounds }: BarcodeScanningResult): void => {
    // Android's `data` is for display, and may lack GS1's separators.
    const data = raw ?? displayed;
    const symbology = SYMBOLOGIES[type];
    const isUseless = target === 'barcode' && symbology === 'square' && !productNumberIn(data);
    uselessPictures.current = isUseless ? uselessPictures.current + 1 : 0;
    if (cameraTraits.reportsOneCode && uselessPictures.current >= HIDDEN_AFTER_PICTURES)
      setReadsOnlyBars(true);
    const box = bounds && { ...bounds.origin, ...bounds.size };
    onSighting?.({ data, symbology, bounds: box, mayBeTurned: cameraTraits.turnsBounds });
  };

  return (
    // Android takes other types only when its camera starts.
    <InTurn key={String(readsOnlyBars)}>
      <CameraView
        ref={camera}
        style={StyleSheet.absoluteFill}
        facing="back"
        zoom={cameraTraits.zoom}
        enableTorch={torch}
        animateShutter={false}
        barcodeScannerSettings={readsOnlyBars ? BARS : ALL_CODES}
        onBarcodeScanned={report}
        onCameraReady={() => onStart({ hasTorch: true })}
        onMountError={onFailure}
      />
    </InTurn>
  );
}
