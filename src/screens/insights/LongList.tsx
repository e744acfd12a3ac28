import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** Draws a few rows at a time. A FlashList lays out a screenful in one go, which holds up the next tap. */
export function LongList<Item>(props: FlatListProps<Item>): ReactElement {
  return <FlatList maxToRenderPerBatch={5} windowSize={5} {...props} />;
}
