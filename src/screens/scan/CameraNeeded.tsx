import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { CameraObstacle } from '../../hooks/scan/useCameraAccess';

interface CameraNeededProps {
  obstacle: CameraObstacle;
  onAsk: () => Promise<void>;
  onOpenSettings: () => Promise<void>;
  children?: ReactNode;
}

/** Stands in the camera's place: why it is off, and what turns it on. */
export function CameraNeeded({ obstacle, onAsk, onOpenSettings, children }: CameraNeededProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="flex-1 rounded-card border border-hairline bg-card"
      contentContainerClassName="grow px-5"
    >
      <EmptyState
        icon="no-photography"
        title={t(`scan.camera.${obstacle}.title`)}
        text={t(`scan.camera.${obstacle}.text`)}
      >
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
      </EmptyState>
    </ScrollView>
  );
}
