import { Camera, type PermissionResponse } from 'expo-camera';
import { openSettings } from 'expo-linking';
import type { CameraAccess } from './cameraAccess';

function accessOf({ granted, status, canAskAgain }: PermissionResponse): CameraAccess {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'notAsked';
  return canAskAgain ? 'denied' : 'blocked';
}

export const checkCameraAccess = (): Promise<CameraAccess> =>
  Camera.getCameraPermissionsAsync().then(accessOf);

export const askCameraAccess = (): Promise<CameraAccess> =>
  Camera.requestCameraPermissionsAsync().then(accessOf);

/** Whether the settings opened. */
export const openCameraSettings = (): Promise<boolean> =>
  openSettings().then(
    () => true,
    () => false,
  );
