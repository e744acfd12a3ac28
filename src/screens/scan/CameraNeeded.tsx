import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconDisc } from '../../components/IconDisc';
import type { CameraObstacle } from '../../hooks/scan/useCameraAccess';

/** On a shorter screen the icon would push the settings button out of sight. */
const ROOM_FOR_ICON = 720;

interface CameraNeededProps {
  obstacle: CameraObstacle;
  onAsk: () => Promise<void>;
  onOpenSettings: () => Promise<void>;
  children?: ReactNode;
}

/** Stands in the camera's place: why it is off, and what turns it on. */
export function CameraNeeded({ obstacle, onAsk, onOpenSettings, children }: CameraNeededProps): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="flex-1 rounded-card border border-divider bg-card"
      contentContainerClassName="grow items-center justify-center gap-2 p-4"
    >
      {height / fontScale >= ROOM_FOR_ICON && <IconDisc name="no-photography" size={64} />}
      <AppText role="heading" aria-level={2} variant="title" className="text-center">
        {t(`scan.camera.${obstacle}.title`)}
      </AppText>
      <AppText tone="muted" className="max-w-sm text-center">
        {t(`scan.camera.${obstacle}.text`)}
      </AppText>
      <View className="w-full max-w-sm gap-2 pt-1">
        {obstacle === 'denied' && <Button label={t('scan.camera.allow')} onPress={onAsk} />}
        {obstacle === 'unavailable' ? (
          <Button variant="tonal" label={t('common.retry')} onPress={onAsk} />
        ) : (
          <Button
            variant={obstacle === 'blocked' ? 'main' : 'tonal'}
            label={t('scan.camera.settings')}
            onPress={onOpenSettings}
          />
        )}
        {children}
      </View>
    </ScrollView>
  );
}
