import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ListCell } from '../../../components/ListCell';
import { useHistory } from '../../../hooks/scan/useHistory';
import { useCurrentDay } from '../../../hooks/useClock';
import { useHasElapsed } from '../../../hooks/useHasElapsed';
import { HistoryRow } from './HistoryRow';

/** After Scan is drawn, while the camera is still starting. */
const STARTS_AFTER_MS = 150;

function UnseenHistory({ onDrawn }: { onDrawn: () => void }): ReactElement {
  const today = useCurrentDay();
  const scans = useDeferredValue(useHistory('', { verdict: null, starred: false }).query.data);
  return (
    <View aria-hidden className="invisible absolute inset-0">
      {scans && (
        <FlashList
          data={scans}
          CellRendererComponent={ListCell}
          onLoad={onDrawn}
          renderItem={({ item }) => <HistoryRow scan={item} today={today} deleting={false} extent="scan" />}
        />
      )}
    </View>
  );
}

/** A browser compiles code when it first runs, which doubles History's first opening. This runs it once, unseen. */
export function HistoryWarmUp(): ReactElement | null {
  const hasStarted = useHasElapsed(STARTS_AFTER_MS);
  const isFocused = useIsFocused();
  const [isDone, setDone] = useState(false);
  return hasStarted && isFocused && !isDone ? <UnseenHistory onDrawn={() => setDone(true)} /> : null;
}
