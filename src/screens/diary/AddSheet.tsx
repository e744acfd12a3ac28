import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { logFeelingFine, logStool } from '../../actions/diary/changeDiary';
import { momentInWakingDay } from '../../actions/diary/dayContext';
import type { EntryRequest } from '../../actions/diary/openDraft';
import { AppText } from '../../components/AppText';
import { FieldLabel } from '../../components/FieldLabel';
import { Icon, type IconName } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Tappable, type TappableProps } from '../../components/Tappable';
import { clockText, dateOfDay, minuteOfDay } from '../../domain/diary/days';
import { isTimeForReview } from '../../domain/diary/prompt';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useClock, useCurrentDay } from '../../hooks/useClock';
import { useVoice } from '../../hooks/useVoice';
import { dayLeftOpen } from '../../stores/diaryDay';
import type { ColorName } from '../../theme/tokens';
import { DayTags } from './add/DayTags';
import { QuickRow } from './add/QuickRow';
import { UsualRows } from './add/UsualRows';
import { StoolScale } from './controls/StoolScale';
import { ENTRY_LOOKS, FINE_ICON, REMEDY_ICON, REVIEW_ICON } from './entryLooks';

interface TileProps extends Pick<TappableProps, 'onPress'> {
  icon: IconName;
  tone: ColorName;
  title: string;
  /** For a screen reader, if not the title. */
  label?: string;
  isOpen?: boolean;
}

function Tile({ icon, tone, title, label = title, isOpen, onPress }: TileProps): ReactElement {
  return (
    <Tappable
      label={label}
      aria-expanded={isOpen}
      onPress={onPress}
      className={`grow items-center gap-1.5 rounded-entry px-1 py-3 ${isOpen ? 'bg-selected' : 'bg-field'}`}
    >
      <Icon name={icon} tone={tone} size={24} />
      <AppText variant="label" className="min-w-touch text-center">
        {title}
      </AppText>
    </Tappable>
  );
}

/**
 * What the central "+" opens. It adds to the day that the Diary shows, and from any other tab to today. What an
 * ordinary day needs is in view, and "More" swaps that for the rest.
 */
export function AddSheet({
  onDiaryTab,
  onClose,
}: {
  onDiaryTab: boolean;
  onClose: () => void;
}): ReactElement {
  const { t, date } = useVoice();
  const navigation = useAppNavigation();
  const today = useCurrentDay();
  const minute = useClock(minuteOfDay);
  // An open sheet stays on its earlier day when the Diary goes back to today.
  const [pinnedDay] = useState(() => (onDiaryTab ? dayLeftOpen() : null));
  const [showsMore, setShowsMore] = useState(false);
  const day = pinnedDay ?? today;
  const isEarlier = day < today;
  const adding = { day, pinnedDay, isEarlier, minute, onClose };
  const time = clockText(minute);
  const timed = (text: string, separator: string): string => (isEarlier ? text + separator + time : text);

  const openForm = async (type: EntryRequest['type']): Promise<void> => {
    const moment = await momentInWakingDay(pinnedDay);
    onClose();
    navigation.navigate('Entry', { type, moment });
  };

  const openReview = (): void => {
    onClose();
    navigation.navigate('DayReview', { day });
  };
  const reviewRow = <QuickRow opens icon={REVIEW_ICON} title={t('dayReview.title')} onPress={openReview} />;

  return (
    <Sheet
      title={
        isEarlier ? t('diary.add.toDay', { date: date(dateOfDay(day), 'EEEE d MMMM') }) : t('common.tabs.add')
      }
      onClose={onClose}
    >
      <View className="flex-row flex-wrap gap-2">
        {(['meal', 'symptom'] as const).map((type) => (
          <Tile
            key={type}
            {...ENTRY_LOOKS[type]}
            title={t(`diary.types.${type}`)}
            onPress={() => openForm(type)}
          />
        ))}
        <Tile
          icon={FINE_ICON}
          tone="symptom"
          title={timed(t('diary.add.fine'), '\n')}
          label={isEarlier ? t('diary.add.fineAt', { time }) : t('diary.row.fine')}
          onPress={async () => logFeelingFine(await momentInWakingDay(pinnedDay)).then(onClose)}
        />
        <Tile
          icon={showsMore ? 'expand-less' : 'more-horiz'}
          tone="muted"
          title={t('diary.add.more')}
          isOpen={showsMore}
          onPress={() => setShowsMore(!showsMore)}
        />
      </View>
      {showsMore ? (
        <>
          <View className="rounded-entry bg-field py-1">
            <QuickRow
              opens
              icon={REMEDY_ICON}
              title={t('diary.remedy.title')}
              onPress={() => openForm('remedy')}
            />
            {(['stress', 'note'] as const).map((type) => (
              <QuickRow
                key={type}
                opens
                icon={ENTRY_LOOKS[type].icon}
                title={t(`diary.types.${type}`)}
                onPress={() => openForm(type)}
              />
            ))}
            {reviewRow}
          </View>
          <DayTags {...adding} />
        </>
      ) : (
        <>
          <UsualRows adding={adding} lastRow={(isEarlier || isTimeForReview(minute)) && reviewRow} />
          <View className="gap-1.5">
            <FieldLabel text={timed(t('diary.row.stool'), ' · ')} />
            <StoolScale
              onChoose={async (form) => logStool(form, await momentInWakingDay(pinnedDay)).then(onClose)}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}
