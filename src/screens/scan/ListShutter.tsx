import { useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import type { PhotoText } from '../../domain/scan/photoText';
import type { Scan } from '../../domain/scan/scan';
import { useListNeed } from '../../hooks/scan/useListNeed';
import { useListPhoto, type LiveCamera } from '../../hooks/scan/useListPhoto';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { useMessagesAbove } from '../../hooks/useMessagesAbove';
import { colors } from '../../theme/tokens';
import { CameraHint, TIP_AFTER_MS } from './CameraHint';
import { NEED_ICONS } from './lookup/AskForList';

const ICONS = {
  reading: 'document-scanner',
  noText: 'light-mode',
  noPhoto: 'error-outline',
  unreadable: 'error-outline',
} as const;

/** In a smaller picture, the request under the news would cover the list. */
const ROOM_FOR_REQUEST = 300;

function NewProductHint({
  scan,
  tip,
  hasRoom,
}: {
  scan: Scan;
  tip?: string;
  hasRoom: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const need = useListNeed(scan);
  const request = t(scan.status === 'pending' ? 'scan.photo.whilePending' : 'scan.photo.turnThePack');
  return (
    <CameraHint
      icon={NEED_ICONS[need]}
      text={t(`scan.lookup.needed.${need}.title`)}
      detail={tip ?? (hasRoom ? request : undefined)}
    />
  );
}

/** The shutter moves with the picture's height, and no message may cover it. */
function useUncoveredShutter(pictureHeight: number): RefObject<View | null> {
  const shutter = useRef<View>(null);
  const bottom = useWindowDimensions().height - useSafeAreaInsets().bottom;
  const [top, setTop] = useState<number>();
  useEffect(() => shutter.current?.measureInWindow((_, y) => setTop(y)), [pictureHeight]);
  useMessagesAbove(top ? bottom - top : 0);
  return shutter;
}

interface ListShutterProps {
  camera: LiveCamera;
  /** The new barcode whose list is asked for. */
  awaited?: Scan;
  /** Whether a shop's own code is in view, which is taken for a sticker on that product. */
  seesSticker?: boolean;
  /** In place of the usual advice on aiming. */
  aim?: string;
  onReading?: (isReading: boolean) => void;
  onText: (recognised: PhotoText) => void;
}

/** What lies over the picture in ingredient mode. */
export function ListShutter({
  camera,
  awaited,
  seesSticker,
  aim,
  onReading,
  onText,
}: ListShutterProps): ReactElement {
  const { t } = useTranslation();
  const { status, photograph } = useListPhoto(camera, onText);
  useEffect(() => {
    if (status !== 'reading') return;
    onReading?.(true);
    return () => onReading?.(false);
  }, [status, onReading]);
  const shutter = useUncoveredShutter(camera.view.height);
  // Turning a pack takes a while, so its request stays for longer.
  const isSlow = useHasElapsed(awaited ? 2 * TIP_AFTER_MS : TIP_AFTER_MS);
  const tip = status === 'noText' || (status === 'aiming' && isSlow) ? t('scan.photo.tip') : undefined;
  return (
    <>
      {status !== 'aiming' ? (
        <CameraHint icon={ICONS[status]} text={t(`scan.photo.${status}`)} detail={tip} />
      ) : seesSticker ? (
        <CameraHint icon="storefront" text={t('scan.photo.sticker')} detail={t('scan.photo.stickerDetail')} />
      ) : awaited ? (
        <NewProductHint scan={awaited} tip={tip} hasRoom={camera.view.height >= ROOM_FOR_REQUEST} />
      ) : (
        <CameraHint text={aim ?? t('scan.photo.aiming')} detail={tip} />
      )}
      <View ref={shutter} className="absolute inset-x-0 bottom-3 items-center">
        <Tappable
          label={t('scan.photo.take')}
          onPress={photograph}
          className="rounded-full border-2 border-action bg-scrim p-1"
        >
          <View className="h-[60px] w-[60px] items-center justify-center rounded-full bg-action">
            {status === 'reading' ? (
              <ActivityIndicator color={colors.onAction} aria-hidden />
            ) : (
              <Icon name="photo-camera" size={26} tone="onAction" />
            )}
          </View>
        </Tappable>
      </View>
    </>
  );
}
