import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { ListCell } from '../../../components/ListCell';
import { isOn } from '../../../domain/diary/clocks';
import type { Day } from '../../../domain/diary/days';
import type { DiaryEntry } from '../../../domain/diary/entries';
import { partOfDay } from '../../../domain/diary/partsOfDay';
import { entriesOf, timelineOf, type TimelineItem } from '../../../domain/diary/timeline';
import { useClock } from '../../../hooks/useClock';
import { deviceClock } from '../../../i18n/deviceClock';
import { useDiaryDay } from '../../../stores/diaryDay';
import { PartHeading } from '../PartHeading';
import { DiaryPrompt } from './DiaryPrompt';
import { EmptyDay } from './EmptyDay';
import { TimelineCard } from './TimelineCard';

/** Lets the last entry scroll clear of the snackbar. */
const CONTENT = { paddingBottom: 80 };
const NO_ANCHOR = { disabled: true };

interface Row {
  item: TimelineItem;
  startsPart: boolean;
}

function rowsOf(entries: readonly DiaryEntry[]): Row[] {
  const items = timelineOf(entries);
  const parts = items.map(partOfDay);
  return items.map((item, index) => ({ item, startsPart: parts[index] !== parts[index - 1] }));
}

const renderRow = ({ item: { item, startsPart } }: { item: Row }): ReactElement => (
  <View className="pb-2">
    {startsPart && (
      <View className="py-2">
        <PartHeading part={partOfDay(item)} />
      </View>
    )}
    <TimelineCard item={item} isOnDeviceClock={isOn(deviceClock, item)} />
  </View>
);

interface TimelineProps {
  day: Day;
  isToday: boolean;
  entries: readonly DiaryEntry[];
}

export function Timeline({ day, isToday, entries }: TimelineProps): ReactElement {
  const list = useRef<FlashListRef<Row>>(null);
  const rows = useMemo(() => rowsOf(entries), [entries]);
  // Which entries are on another clock changes with the time zone.
  const offsetHere = useClock((now) => now.utcOffsetMinutes);
  const soughtId = useDiaryDay((state) => state.soughtEntryId);
  // Under a form the list can't scroll.
  const isInFront = useIsFocused();
  const soughtIndex = rows.findIndex(({ item }) => entriesOf(item)[0].id === soughtId);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [day]);
  useEffect(() => {
    if (soughtIndex < 0 || !isInFront) return;
    void list.current?.scrollToIndex({ index: soughtIndex, viewPosition: 0.5, animated: false });
    useDiaryDay.setState({ soughtEntryId: null });
  }, [soughtIndex, isInFront]);

  return (
    <FlashList
      ref={list}
      testID="timeline"
      data={rows}
      extraData={offsetHere}
      renderItem={renderRow}
      CellRendererComponent={ListCell}
      keyExtractor={({ item }) => entriesOf(item)[0].id}
      maintainVisibleContentPosition={NO_ANCHOR}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={CONTENT}
      ListHeaderComponent={isToday ? <DiaryPrompt /> : null}
      ListEmptyComponent={<EmptyDay day={day} isToday={isToday} />}
    />
  );
}
