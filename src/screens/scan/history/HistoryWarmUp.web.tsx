import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { useHasElapsed } from '../../../hooks/useHasElapsed';
import { ScanHistoryScreen } from './ScanHistoryScreen';

/** After Scan is drawn, while the camera is still starting. */
const SHOWN_MS = { from: 150, until: 600 };

/** A browser compiles code when it first runs, which doubles History's first opening. This runs it once, unseen. */
export function HistoryWarmUp(): ReactElement | null {
  const hasStarted = useDeferredValue(useHasElapsed(SHOWN_MS.from));
  const isDone = useHasElapsed(SHOWN_MS.until);
  if (!useIsFocused() || !hasStarted || isDone) return null;
  return (
    <View aria-hidden className="invisible absolute inset-0">
      <ScanHistoryScreen />
    </View>
  );
}
