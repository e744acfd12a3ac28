import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { momentToAddOn } from '../../../actions/diary/dayContext';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListCell } from '../../../components/ListCell';
import { type Day } from '../../../domain/diary/days';
import type { DiaryEntry, EntryType } from '../../../domain/diary/entries';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useClock } from '../../../hooks/useClock';
import { useDiaryDay } from '../../../stores/diaryDay';
import { ENTRY_LOOKS } from '../entryLooks';
import { EntryRow } from './EntryRow';
import { FollowUpCard } from './FollowUpCard';

/** Lets the last entry scroll clear of the snackbar. */
const CONTENT = { paddingBottom: 80 };
const NO_ANCHOR = { disabled: true };

const renderEntry = ({ item }: { item: DiaryEntry }): ReactElement => (
  <View className="pb-2">
    <EntryRow entry={item} />
  </View>
);

function EmptyDay({ day }: { day: Day }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const add = async (type: EntryType): Promise<void> =>
    navigation.navigate('Entry', { type, moment: await momentToAddOn(day) });
  return (
    <EmptyState icon="menu-book" title={t('diary.empty.title')} text={t('diary.empty.text')}>
      {(['meal', 'symptom'] as const).map((type) => (
        <Button
          key={type}
          variant="tonal"
          icon={ENTRY_LOOKS[type].icon}
          label={t(`diary.empty.${type}`)}
          onPress={() => add(type)}
        />
      ))}
    </EmptyState>
  );
}

interface TimelineProps {
  day: Day;
  isToday: boolean;
  entries: readonly DiaryEntry[];
}

export function Timeline({ day, isToday, entries }: TimelineProps): ReactElement {
  const list = useRef<FlashListRef<DiaryEntry>>(null);
  const soughtId = useDiaryDay((state) => state.soughtEntryId);
  // Which entries are on another clock changes with the time zone.
  const offsetHere = useClock((now) => now.utcOffsetMinutes);
  const soughtIndex = entries.findIndex(({ id }) => id === soughtId);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [day]);
  useEffect(() => {
    if (soughtIndex < 0) return;
    void list.current?.scrollToIndex({ index: soughtIndex, viewPosition: 0.5, animated: false });
    useDiaryDay.setState({ soughtEntryId: null });
  }, [soughtIndex]);

  return (
    <FlashList
      ref={list}
      testID="timeline"
      data={entries}
      extraData={offsetHere}
      renderItem={renderEntry}
      CellRendererComponent={ListCell}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={NO_ANCHOR}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={CONTENT}
      ListHeaderComponent={isToday ? <FollowUpCard /> : null}
      ListEmptyComponent={<EmptyDay day={day} />}
    />
  );
}
