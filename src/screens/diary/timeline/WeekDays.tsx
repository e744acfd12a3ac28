import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Week } from '../../../actions/diary/weeks';
import { AppText } from '../../../components/AppText';
import { Highlight } from '../../../components/Highlight';
import { Tappable } from '../../../components/Tappable';
import { dateOfDay, weekStartOf, type Day } from '../../../domain/diary/days';
import { ENTRY_TYPES, type DiaryEntry } from '../../../domain/diary/entries';
import { timelineOf } from '../../../domain/diary/timeline';
import { useVoice } from '../../../hooks/useVoice';
import { showDiaryDay } from '../../../stores/diaryDay';
import { colors, MOST_TEXT_SCALE, radii, TOUCH_TARGET } from '../../../theme/tokens';
import { ENTRY_LOOKS, toneOf } from '../entryLooks';

/** What the Diary leaves free on both sides of the strip together. */
const MARGINS = 16;
const SHOWN = { margin: -1, borderRadius: radii.card, backgroundColor: colors.ink };
const SHRUNK = { scale: 0.6 };
const TONES = ENTRY_TYPES.map((type) => ENTRY_LOOKS[type].tone);

interface WeekDayProps {
  day: Day;
  entries: readonly DiaryEntry[] | undefined;
  isShown: boolean;
  isToday: boolean;
  isAhead: boolean;
}

const WeekDay = memo(function WeekDay({
  day,
  entries = [],
  isShown,
  isToday,
  isAhead,
}: WeekDayProps): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const date = dateOfDay(day);

  return (
    <Tappable
      role="radio"
      aria-checked={isShown}
      label={t('diary.days.entries', {
        date: voice.date(date, 'EEEE d MMMM'),
        count: timelineOf(entries).length,
      })}
      disabled={isAhead}
      onPress={() => showDiaryDay(day)}
      className="flex-1 items-center gap-1 pt-1"
    >
      <AppText variant="label" tone={isToday ? 'action' : 'hint'} maxFontSizeMultiplier={MOST_TEXT_SCALE}>
        {voice.date(date, 'EEEEEE')}
      </AppText>
      <View
        className={`h-9 w-9 items-center justify-center rounded-full border ${isToday ? 'border-ink' : 'border-transparent'}`}
      >
        <Highlight shown={isShown} look={SHOWN} from={SHRUNK} />
        <AppText
          variant="strong"
          tone={isShown ? 'onAction' : 'ink'}
          tabular
          maxFontSizeMultiplier={MOST_TEXT_SCALE}
        >
          {date.getDate()}
        </AppText>
      </View>
      <View className="h-1.5 flex-row gap-0.5">
        {TONES.filter((tone) => entries.some((entry) => toneOf(entry) === tone)).map((tone) => (
          <View key={tone} className="h-1.5 w-1.5 rounded-full" style={{ backgroundColor: colors[tone] }} />
        ))}
      </View>
    </Tappable>
  );
});

interface WeekDaysProps {
  day: Day;
  today: Day;
  lastDay: Day;
  week: Week | undefined;
}

/**
 * Monday to Sunday, with a dot under a day for each type of entry that it holds. A phone too narrow for seven
 * full targets leaves out the end of the week that is furthest from the day shown.
 */
export function WeekDays({ day, today, lastDay, week }: WeekDaysProps): ReactElement {
  const { t } = useTranslation();
  const fitting = Math.min(7, Math.floor((useWindowDimensions().width - MARGINS) / TOUCH_TARGET));
  const monday = weekStartOf(day);
  const first = day - monday > 3 ? monday + 7 - fitting : monday;
  const days = Array.from({ length: fitting }, (_, index) => first + index);
  return (
    <View role="radiogroup" aria-label={t('diary.days.week')} className="flex-row">
      {days.map((each, index) => (
        <WeekDay
          key={index}
          day={each}
          entries={week?.[each - monday]}
          isShown={each === day}
          isToday={each === today}
          isAhead={each > lastDay}
        />
      ))}
    </View>
  );
}
