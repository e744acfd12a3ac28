import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { FieldLabel } from '../../../components/FieldLabel';
import { contentsOf, type FoodFacts } from '../../../domain/diary/mealContents';
import { holdingNone, mayHideOnion, toggled } from '../../../domain/diary/mealDraft';
import { CONTENTS, isGuess, LIKELY } from '../../../domain/foods/contents';
import { wordContent } from '../../../wording/diary/wordContents';
import type { MealProps } from './mealProps';

/** What the food likely holds, each one tap from being corrected. */
export function ContentChips({ meal, facts, onChange }: MealProps & { facts: FoodFacts }): ReactElement {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const { chances } = contentsOf(facts);
  const unanswered = contentsOf({ ...facts, answers: {} }).chances;
  // What was tapped away keeps its chip, so that it can be tapped back.
  const shown = CONTENTS.filter(
    (each) =>
      showsAll ||
      (each === 'onion-garlic' && mayHideOnion(meal)) ||
      chances[each] >= LIKELY ||
      unanswered[each] >= LIKELY,
  );
  const guesses = shown.filter((each) => chances[each] >= LIKELY && isGuess(chances[each]));
  const holdsNone = CONTENTS.every((each) => facts.answers[each] === false);
  const label = t('diary.meal.holds');
  const sources = [
    meal.scanId !== null && facts.groups !== null && t('diary.meal.sources.scan'),
    guesses.length > 0 && t('diary.meal.sources.guess'),
  ].filter(Boolean);

  return (
    <View className="gap-1">
      <FieldLabel text={label} />
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-1.5">
        {shown.map((each) => (
          <Chip
            key={each}
            icon="add"
            label={wordContent(t, each, guesses.includes(each))}
            spoken={
              guesses.includes(each)
                ? t('diary.meal.spokenGuess', { content: wordContent(t, each, false) })
                : undefined
            }
            tentative={guesses.includes(each)}
            checked={chances[each] >= LIKELY}
            onPress={() => onChange(toggled(meal, facts, each))}
          />
        ))}
        {(showsAll || holdsNone) && (
          <Chip
            icon="block"
            label={t('diary.meal.none')}
            checked={holdsNone}
            onPress={() => onChange(holdingNone(meal, facts, !holdsNone))}
          />
        )}
        {shown.length < CONTENTS.length && (
          <Chip
            icon="more-horiz"
            label={t(shown.length > 0 || holdsNone ? 'diary.meal.more' : 'diary.meal.add')}
            onPress={() => setShowsAll(true)}
          />
        )}
      </View>
      {sources.length > 0 && (
        <AppText variant="caption" tone="hint">
          {sources.join(' ')}
        </AppText>
      )}
    </View>
  );
}
