import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { momentInWakingDay } from '../../../actions/diary/dayContext';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { Day } from '../../../domain/diary/days';
import type { EntryType } from '../../../domain/diary/entries';
import { useLastLoggedDay } from '../../../hooks/diary/useWeek';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { ENTRY_LOOKS, REVIEW_ICON } from '../entryLooks';

export function EmptyDay({ day, isToday }: { day: Day; isToday: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lastLoggedDay = useLastLoggedDay();
  if (lastLoggedDay === undefined) return null;

  const isFirst = lastLoggedDay === null;
  const add = async (type: EntryType): Promise<void> =>
    navigation.navigate('Entry', { type, moment: await momentInWakingDay(day) });

  if (!isFirst && isToday)
    return <EmptyState icon="menu-book" title={t('diary.empty.today')} text={t('diary.empty.add')} />;
  if (!isFirst) {
    return (
      <EmptyState icon="menu-book" title={t('diary.empty.earlier')}>
        <Button
          variant="tonal"
          icon={REVIEW_ICON}
          label={t('dayReview.openEarlier')}
          onPress={() => navigation.navigate('DayReview', { day })}
        />
      </EmptyState>
    );
  }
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
