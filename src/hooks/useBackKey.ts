import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Takes over Android's Back while there is a handler. */
export function useBackKey(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
