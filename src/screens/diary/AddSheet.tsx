import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { logFeelingFine, logStool, logTag, removeTag, repeatMeal } from '../../actions/diary/changeDiary';
import { momentInWakingDay, momentToAddOn } from '../../actions/diary/dayContext';
import { AppText } from '../../components/AppText';
import { FieldLabel } from '../../components/FieldLabel';
import { Icon, type IconName } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Tappable, type TappableProps } from '../../components/Tappable';
import { clockText, dateOfDay, minuteOfDay } from '../../domain/diary/days';
import { ENTRY_TYPES, type EntryType, type NoteTag } from '../../domain/diary/entries';
import { nameOfMeal, type Meal } from '../../domain/diary/meals';
import { tagsOn } from '../../domain/diary/tags';
import { useUsualMeals } from '../../hooks/diary/earlierMeals';
import { useEntriesAround } from '../../hooks/diary/useEntriesAround';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useClock, useCurrentDay } from '../../hooks/useClock';
import { useVoice } from '../../hooks/useVoice';
import { dayLeftOpen } from '../../stores/diaryDay';
import { TOUCH_TARGET, type ColorName } from '../../theme/tokens';
import { StoolScale } from './controls/StoolScale';
import { TagChips } from './controls/TagChips';
import { ENTRY_LOOKS, FINE_ICON, mealIcon, REVIEW_ICON } from './entryLooks';

/** Of the sheet without its meals, and the system bars. */
const OTHER_HEIGHT = 560;

/** Two or three, so that what is below them stays in view. */
function useMealsThatFit(): number {
  const { height, fontScale } = useWindowDimensions();
  return Math.max(2, Math.min(3, Math.floor((height / fontScale - OTHER_HEIGHT) / TOUCH_TARGET)));
}

interface QuickRowProps extends Pick<TappableProps, 'label' | 'onPress'> {
  icon: IconName;
  tone: ColorName;
  title: string;
  aside?: string;
  /** Opens a screen. Any other row logs at once. */
  opens?: boolean;
}

function QuickRow({ icon, tone, title, aside, opens, ...control }: QuickRowProps): ReactElement {
  return (
    <Tappable className="flex-row items-center gap-3 px-4 py-2" {...control}>
      <Icon name={icon} tone={tone} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="strong" numberOfLines={2} className="shrink">
          {title}
        </AppText>
        {aside ? (
          <AppText variant="caption" tone="muted" tabular>
            {aside}
          </AppText>
        ) : null}
      </View>
      <Icon name={opens ? 'chevron-right' : 'add'} />
    </Tappable>
  );
}

/** What the central "+" opens. It adds to the day that the Diary shows, and from any other tab to today. */
export function AddSheet({
  onDiaryTab,
  onClose,
}: {
  onDiaryTab: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const navigation = useAppNavigation();
  const today = useCurrentDay();
  const minute = useClock(minuteOfDay);
  // An open sheet stays on its earlier day when the Diary goes back to today.
  const [pinnedDay] = useState(() => (onDiaryTab ? dayLeftOpen() : null));
  const day = pinnedDay ?? today;
  const isEarlier = day < today;
  const meals = useUsualMeals(minute, useMealsThatFit());
  const tags = tagsOn(useEntriesAround(day) ?? [], day);
  const timeIfEarlier = isEarlier ? clockText(minute) : '';

  const openForm = async (type: EntryType): Promise<void> => {
    const moment = await momentInWakingDay(pinnedDay);
    onClose();
    navigation.navigate('Entry', { type, moment });
  };

  const openReview = (): void => {
    onClose();
    navigation.navigate('DayReview', { day });
  };

  const toggleTag = async (tag: NoteTag): Promise<void> => {
    await (tags.includes(tag) ? removeTag(tag, day) : logTag(tag, await momentToAddOn(pinnedDay)));
    onClose();
  };

  const mealRow = (meal: Meal): ReactElement => {
    const words = { name: nameOfMeal(meal), time: clockText(minuteOfDay(meal)) };
    const [food, ...others] = meal.foods;
    const portion = food.portion === 'normal' || others.length > 0 ? '' : t(`diary.portions.${food.portion}`);
    return (
      <QuickRow
        key={meal.id}
        icon={mealIcon(meal)}
        tone="muted"
        title={words.name}
        aside={[portion, isEarlier && words.time].filter(Boolean).join(' · ')}
        label={t(isEarlier ? 'diary.add.againAt' : 'diary.add.againLabel', words)}
        onPress={async () =>
          repeatMeal(meal, await momentInWakingDay(pinnedDay, minuteOfDay(meal))).then(onClose)
        }
      />
    );
  };

  const title = isEarlier
    ? t('diary.add.toDay', { date: voice.date(dateOfDay(day), 'EEEE d MMMM') })
    : t('common.tabs.add');

  return (
    <Sheet title={title} onClose={onClose}>
      <View className="flex-row flex-wrap gap-2">
        {ENTRY_TYPES.map((type) => (
          <Tappable
            key={type}
            label={t(`diary.types.${type}`)}
            onPress={() => openForm(type)}
            className="grow items-center gap-1.5 rounded-entry bg-selected px-1 py-3"
          >
            <Icon name={ENTRY_LOOKS[type].icon} tone={ENTRY_LOOKS[type].tone} size={24} />
            <AppText variant="label">{t(`diary.types.${type}`)}</AppText>
          </Tappable>
        ))}
      </View>
      {meals.length > 0 && (
        <View className="gap-1.5">
          <FieldLabel text={t('diary.add.again')} />
          <View className="rounded-entry bg-field py-1">{meals.map(mealRow)}</View>
        </View>
      )}
      <View className="gap-1.5">
        <FieldLabel text={[t('diary.row.stool'), timeIfEarlier].filter(Boolean).join(' · ')} />
        <StoolScale
          onChoose={async (form) => logStool(form, await momentInWakingDay(pinnedDay)).then(onClose)}
        />
      </View>
      <TagChips brief chosen={tags} onToggle={toggleTag} />
      <View className="rounded-entry bg-field py-1">
        <QuickRow
          icon={FINE_ICON}
          tone="symptom"
          title={t('diary.row.fine')}
          aside={timeIfEarlier}
          label={isEarlier ? t('diary.add.fineAt', { time: clockText(minute) }) : t('diary.row.fine')}
          onPress={async () => logFeelingFine(await momentInWakingDay(pinnedDay)).then(onClose)}
        />
        <QuickRow
          opens
          icon={REVIEW_ICON}
          tone="muted"
          title={t('dayReview.title')}
          label={t('dayReview.title')}
          onPress={openReview}
        />
      </View>
    </Sheet>
  );
}
