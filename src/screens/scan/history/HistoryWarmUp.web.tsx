import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DeletableCard } from '../../../components/DeletableCard';
import { ListCell } from '../../../components/ListCell';
import { useHistory } from '../../../hooks/scan/useHistory';
import { useHasElapsed } from '../../../hooks/useHasElapsed';

/** After Scan is drawn, while the camera is still starting. */
const STARTS_AFTER_MS = 150;
const ROWS = [0, 1];
const nothing = async (): Promise<void> => undefined;

function BlankHistory({ onDrawn }: { onDrawn: () => void }): ReactElement {
  const { query } = useHistory('', { verdict: null, starred: false });
  return (
    <View aria-hidden className="invisible absolute h-32 w-32">
      {query.isFetched && (
        <FlashList
          data={ROWS}
          CellRendererComponent={ListCell}
          onLoad={onDrawn}
          renderItem={() => (
            <DeletableCard label="" onPress={nothing} onDelete={nothing}>
              <View />
            </DeletableCard>
          )}
        />
      )}
    </View>
  );
}

/** A browser compiles code when it first runs, which doubled History's first opening. This runs it once, unseen. */
export function HistoryWarmUp(): ReactElement | null {
  const hasStarted = useHasElapsed(STARTS_AFTER_MS);
  const [isDone, setDone] = useState(false);
  return hasStarted && !isDone ? <BlankHistory onDrawn={() => setDone(true)} /> : null;
}
