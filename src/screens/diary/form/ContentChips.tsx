import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { FieldLabel } from '../../../components/FieldLabel';
import { CHIP_FOOD_IDS, corrected, type Correction } from '../../../domain/diary/mealContents';
import { uncorrectedContents } from '../../../domain/diary/mealDraft';
import { FODMAP_GROUPS } from '../../../domain/fodmapGroups';
import { foodById } from '../../../domain/lexicon/foods';
import { useDishesNamed } from '../../../hooks/diary/earlierMeals';
import { useVoice } from '../../../hooks/useVoice';
import { capitalised } from '../../../i18n/formats';
import { groupLabel } from '../../../wording/diary/describeEntry';
import type { MealProps } from './ScanLink';

const CHIP_ROW = 'flex-row flex-wrap gap-x-1.5';

/** The foods and groups that the meal is taken to hold, each one tap from being corrected. */
export function ContentChips({ meal, onChange }: MealProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useVoice();
  const [showsAllGroups, setShowsAllGroups] = useState(false);
  const dishes = useDishesNamed(meal.mealName);
  const uncorrected = uncorrectedContents(meal, dishes);
  const contents = corrected(uncorrected, meal.corrections);
  const { groups, foodIds } = contents;
  const holdsNone = groups?.length === 0;

  // A food or group that was tapped away keeps its chip, so that it can be tapped back.
  const foods = [...new Set([...CHIP_FOOD_IDS, ...uncorrected.foodIds, ...foodIds])].flatMap(
    (id) => foodById(id) ?? [],
  );
  const shownGroups = FODMAP_GROUPS.filter(
    (group) => showsAllGroups || groups?.includes(group) || uncorrected.groups?.includes(group),
  );
  const correct = (correction: Correction): void =>
    onChange({ ...meal, corrections: [...meal.corrections, correction] });
  const source = meal.scanId === null ? 'correct' : 'fromScan';

  return (
    <Card flush className="gap-1 p-4">
      <FieldLabel text={t('diary.meal.foods')} />
      <View role="group" aria-label={t('diary.meal.foods')} className={`${CHIP_ROW} pb-1`}>
        {foods.map(({ id, name }) => (
          <Chip
            key={id}
            icon="add"
            label={capitalised(name[language])}
            checked={foodIds.includes(id)}
            onPress={() => correct({ kind: 'food', foodId: id, present: !foodIds.includes(id) })}
          />
        ))}
      </View>
      <FieldLabel text={t('diary.meal.groups')} />
      <View role="group" aria-label={t('diary.meal.groups')} className={CHIP_ROW}>
        {shownGroups.map((group) => (
          <Chip
            key={group}
            icon="add"
            label={groupLabel(t, contents, group)}
            checked={groups?.includes(group) ?? false}
            onPress={() => correct({ kind: 'group', group, present: !groups?.includes(group) })}
          />
        ))}
        {shownGroups.length < FODMAP_GROUPS.length && (
          <Chip
            icon="more-horiz"
            label={t('diary.meal.moreGroups')}
            onPress={() => setShowsAllGroups(true)}
          />
        )}
        {(showsAllGroups || !groups?.length) && (
          <Chip
            icon="block"
            label={t('diary.meal.none')}
            checked={holdsNone}
            onPress={() => correct({ kind: 'none', present: !holdsNone })}
          />
        )}
      </View>
      <AppText variant="caption" tone="hint">
        {t(`diary.meal.${groups === null ? 'unknown' : source}`)}
      </AppText>
    </Card>
  );
}
