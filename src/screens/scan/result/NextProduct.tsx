import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { useBarcodeScanning } from '../../../hooks/scan/useBarcodeScanning';
import { useCameraAccess } from '../../../hooks/scan/useCameraAccess';
import { useHasRoomForPictures } from '../../../hooks/screenRoom';
import { useHasElapsed } from '../../../hooks/useHasElapsed';
import { CameraFeed } from '../feed/CameraFeed';

/** All of it is the frame, which covers about as much of the shelf as the frame on Scan does. */
const VIEW = { width: 96, height: 56 };
/** Lets the verdict be seen before another product can take its place. */
const STARTS_AFTER_MS = 700;

/** A small camera under a verdict, so that the next product takes no tap. */
export function NextProduct({ barcode }: { barcode: string | null }): ReactElement | null {
  const { t } = useTranslation();
  const camera = useCameraAccess();
  const scanning = useBarcodeScanning('ScanResult', barcode);
  const mayStart = useHasElapsed(STARTS_AFTER_MS);
  const hasRoom = useHasRoomForPictures();
  const [isClosed, setClosed] = useState(false);
  if (camera.obstacle || !hasRoom || isClosed) return null;

  return (
    <View className="flex-row items-center gap-3">
      <View testID="next-product" className="overflow-hidden rounded-field bg-scrim" style={VIEW}>
        {camera.shouldRun && mayStart && (
          <CameraFeed
            ref={null}
            target="barcode"
            torch={false}
            onStart={scanning.resume}
            onFailure={camera.reportFailure}
            onSighting={(sighting) => scanning.onSighting(sighting, VIEW)}
          />
        )}
      </View>
      <AppText tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.4} className="flex-1">
        {t('scan.barcode.next')}
      </AppText>
      <IconButton icon="close" label={t('scan.barcode.stop')} onPress={() => setClosed(true)} />
    </View>
  );
}
