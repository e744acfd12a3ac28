import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useOverlays } from '../stores/overlays';

/** Keeps the snackbar that far above the bottom inset while the screen is in front, so that it covers no main control. */
export function useMessagesAbove(height: number): void {
  useFocusEffect(
    useCallback(() => {
      const top = { height };
      useOverlays.setState(({ controlTops }) => ({ controlTops: [...controlTops, top] }));
      return () =>
        useOverlays.setState(({ controlTops }) => ({
          controlTops: controlTops.filter((each) => each !== top),
        }));
    }, [height]),
  );
}
