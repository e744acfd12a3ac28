import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useIsSlow } from '../../hooks/scan/useIsSlow';
import { useListPhoto, type LiveCamera } from '../../hooks/scan/useListPhoto';
import { colors } from '../../theme/tokens';
import { CameraHint } from './CameraHint';

const ICONS = {
  aiming: undefined,
  reading: 'document-scanner',
  noText: 'light-mode',
  noPhoto: 'error-outline',
  unreadable: 'error-outline',
} as const;

/** What lies over the picture in ingredient mode. */
export function ListShutter({ camera, scanId }: { camera: LiveCamera; scanId?: string }): ReactElement {
  const { t } = useTranslation();
  const { status, photograph } = useListPhoto(camera, scanId);
  const isSlow = useIsSlow();
  const mayBeTooClose = status === 'noText' || (status === 'aiming' && isSlow);
  return (
    <>
      <CameraHint
        icon={ICONS[status]}
        text={t(`scan.photo.${status}`)}
        detail={mayBeTooClose ? t('scan.photo.tip') : undefined}
      />
      <View className="absolute inset-x-0 bottom-3 items-center">
        <Tappable
          label={t('scan.photo.take')}
          onPress={photograph}
          className="rounded-full border-2 border-action p-1"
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
