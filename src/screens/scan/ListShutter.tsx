import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import type { Scan } from '../../domain/scan/scan';
import { useListNeed } from '../../hooks/scan/useListNeed';
import { useListPhoto, type LiveCamera } from '../../hooks/scan/useListPhoto';
import { useHasElapsed } from '../../hooks/useHasElapsed';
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

interface ListShutterProps {
  camera: LiveCamera;
  /** The new barcode whose list is asked for. */
  awaited?: Scan;
  /** In place of the usual advice on aiming. */
  aim?: string;
  onText: (recognised: string) => void;
}

/** What lies over the picture in ingredient mode. */
export function ListShutter({ camera, awaited, aim, onText }: ListShutterProps): ReactElement {
  const { t } = useTranslation();
  const { status, photograph } = useListPhoto(camera, onText);
  // Turning a pack takes a while, so its request stays for longer.
  const isSlow = useHasElapsed(awaited ? 2 * TIP_AFTER_MS : TIP_AFTER_MS);
  const tip = status === 'noText' || (status === 'aiming' && isSlow) ? t('scan.photo.tip') : undefined;
  return (
    <>
      {status !== 'aiming' ? (
        <CameraHint icon={ICONS[status]} text={t(`scan.photo.${status}`)} detail={tip} />
      ) : awaited ? (
        <NewProductHint scan={awaited} tip={tip} hasRoom={camera.view.height >= ROOM_FOR_REQUEST} />
      ) : (
        <CameraHint text={aim ?? t('scan.photo.aiming')} detail={tip} />
      )}
      <View className="absolute inset-x-0 bottom-3 items-center">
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
