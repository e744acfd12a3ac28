import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { logRemedy, repeatMeal } from '../../../actions/diary/changeDiary';
import { momentInWakingDay, momentToAddOn } from '../../../actions/diary/dayContext';
import { clockText, dayOf, minuteOfDay } from '../../../domain/diary/days';
import { contentsOfMeal, nameOfMeal, type Meal } from '../../../domain/diary/meals';
import { remediesIn, type Remedy } from '../../../domain/remedies/remedy';
import { useUsualMeals } from '../../../hooks/diary/earlierMeals';
import { useEntriesAround } from '../../../hooks/diary/useEntriesAround';
import { useOwnRemedies } from '../../../hooks/diary/useOwnRemedies';
import { capitalised } from '../../../i18n/formats';
import { TOUCH_TARGET } from '../../../theme/tokens';
import { mealIcon, REMEDY_ICON } from '../entryLooks';
import type { Adding } from './adding';
import { QuickRow } from './QuickRow';

/** Of the sheet without these rows, on a screen so narrow that the stools take two lines. */
const OTHER_HEIGHT = 360;
const MEALS = { least: 2, most: 3 };
const REMEDIES = { least: 2, most: 3 };

/** The meals and remedies that the user usually has, a tap each. `lastRow` follows if the screen has room for it. */
export function UsualRows({ adding, lastRow }: { adding: Adding; lastRow: ReactNode }): ReactElement | null {
  const { t } = useTranslation();
  const { day, pinnedDay, isEarlier, minute, onClose } = adding;
  const { height, fontScale } = useWindowDimensions();
  const usual = useUsualMeals(minute, MEALS.most + REMEDIES.most);
  const own = useOwnRemedies();
  const entries = useEntriesAround(day);
  if (!own) return null;

  const room = Math.floor((height / fontScale - OTHER_HEIGHT) / TOUCH_TARGET);
  const remedies = own.slice(0, room >= MEALS.least + REMEDIES.most ? REMEDIES.most : REMEDIES.least);
  const meals = usual
    .filter((meal) => contentsOfMeal(meal).kind !== 'medicine')
    .slice(0, remedies.length > 0 || lastRow ? MEALS.least : MEALS.most);
  const count = meals.length + remedies.length;
  if (count === 0 && !lastRow) return null;

  const mealRow = (meal: Meal): ReactElement => {
    const words = { name: nameOfMeal(meal), time: clockText(isEarlier ? minuteOfDay(meal) : minute) };
    const [food, ...others] = meal.foods;
    const portion = food.portion === 'normal' || others.length > 0 ? '' : t(`diary.portions.${food.portion}`);
    return (
      <QuickRow
        key={meal.id}
        icon={mealIcon(meal)}
        title={words.name}
        aside={[portion, words.time].filter(Boolean).join(' · ')}
        label={t(isEarlier ? 'diary.add.againAt' : 'diary.add.againLabel', words)}
        onPress={async () =>
          repeatMeal(meal, await momentInWakingDay(pinnedDay, minuteOfDay(meal))).then(onClose)
        }
      />
    );
  };

  const remedyRow = (remedy: Remedy): ReactElement => {
    const name = capitalised(remedy.name);
    const dose = entries?.findLast(
      (entry) => dayOf(entry) === day && remediesIn(entry).some(({ key }) => key === remedy.key),
    );
    const taken = dose && t('diary.add.taken', { time: clockText(minuteOfDay(dose)) });
    return (
      <QuickRow
        key={remedy.key}
        icon={REMEDY_ICON}
        title={name}
        aside={taken}
        label={[t('diary.add.againLabel', { name }), taken].filter(Boolean).join('. ')}
        onPress={async () => logRemedy(name, await momentToAddOn(pinnedDay)).then(onClose)}
      />
    );
  };

  return (
    <View className="rounded-entry bg-field py-1">
      {meals.map(mealRow)}
      {remedies.map(remedyRow)}
      {count < Math.max(room, MEALS.most) && lastRow}
    </View>
  );
}
