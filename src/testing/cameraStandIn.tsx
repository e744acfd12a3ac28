import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, useState, type Ref } from 'react';
import { AppState, Platform, View, type AppStateStatus } from 'react-native';

// Stands in for expo-camera.

export const PERMISSIONS = {
  notAsked: { granted: false, status: 'undetermined', canAskAgain: true },
  granted: { granted: true, status: 'granted', canAskAgain: true },
  denied: { granted: false, status: 'denied', canAskAgain: true },
  blocked: { granted: false, status: 'denied', canAskAgain: false },
};

export const Camera = {
  getCameraPermissionsAsync: jest.fn(async () => PERMISSIONS.granted),
  requestCameraPermissionsAsync: jest.fn(async () => PERMISSIONS.granted),
};

export const takePictureAsync = jest.fn();

let mounted = 0;

/** On Android, one that starts before the last is gone is unbound along with it, and stays black. */
export function CameraView({ ref, ...props }: { ref: Ref<unknown>; onCameraReady: () => void }) {
  const [isBlack] = useState(Platform.OS === 'android' && mounted > 0);
  useImperativeHandle(ref, () => ({ takePictureAsync }));
  useEffect(() => {
    mounted += 1;
    props.onCameraReady();
    return () => void (mounted -= 1);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a camera starts once
  }, []);
  return <View testID={isBlack ? 'black camera' : 'camera'} {...props} />;
}

/** Gives the viewfinder its size, as a phone's layout does, and waits for the camera. */
export async function runningCamera() {
  const layout = { x: 0, y: 0, width: 350, height: 500 };
  fireEvent(await screen.findByTestId('viewfinder'), 'layout', { nativeEvent: { layout } });
  return screen.findByTestId('camera');
}

export const cameraIsOn = () => screen.queryByTestId('camera', { includeHiddenElements: true }) !== null;

export async function moveApp(state: AppStateStatus) {
  AppState.currentState = state;
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => listeners.forEach(([event, listener]) => event === 'change' && listener(state)));
}
