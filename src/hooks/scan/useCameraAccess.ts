import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { i18n } from '../../i18n/i18n';
import type { CameraAccess } from '../../services/camera/cameraAccess';
import { askCameraAccess, checkCameraAccess, openCameraSettings } from '../../services/camera/permission';
import { watchAppState } from '../../services/device/appState';
import { showMessage, useOverlays } from '../../stores/overlays';

export type CameraObstacle = Exclude<CameraAccess, 'notAsked' | 'granted'>;

interface Camera {
  /** Null while access is granted, or still being settled. */
  obstacle: CameraObstacle | null;
  /** Granted, and in the user's sight: on this screen, in the foreground and under no sheet. */
  shouldRun: boolean;
  ask: () => Promise<void>;
  openSettings: () => Promise<void>;
  reportFailure: () => void;
}

const unavailable = (): CameraAccess => 'unavailable';

async function openSettings(): Promise<void> {
  if (!(await openCameraSettings())) showMessage({ text: i18n.t('scan.camera.settingsByHand') });
}

/** Asks on first use, and looks again on every return, which may be from the system's settings. */
export function useCameraAccess(): Camera {
  const [access, setAccess] = useState<CameraAccess>();
  const hasAsked = useRef(false);
  const inForeground = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  const onScreen = useIsFocused() && inForeground;
  const underSheet = useOverlays((state) => state.openSheets > 0);

  useEffect(() => {
    if (!onScreen) return;
    const settle = async (): Promise<CameraAccess> => {
      const present = await checkCameraAccess();
      // Android's own prompt sends the app to the background, so asking on each return would never end.
      if (present !== 'notAsked' || hasAsked.current) return present;
      hasAsked.current = true;
      return askCameraAccess();
    };
    void settle().catch(unavailable).then(setAccess);
  }, [onScreen]);

  return {
    obstacle: access === 'notAsked' ? 'denied' : access === 'granted' ? null : (access ?? null),
    shouldRun: access === 'granted' && onScreen && !underSheet,
    ask: () => askCameraAccess().catch(unavailable).then(setAccess),
    openSettings,
    reportFailure: () => setAccess('unavailable'),
  };
}
