import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { FieldLabel } from '../../../components/FieldLabel';
import { contentsOf } from '../../../domain/diary/mealContents';
import { asksAboutOnion, chipsOf, factsOf, holdingNone, toggled } from '../../../domain/diary/mealDraft';
import { isGuess, LIKELY } from '../../../domain/foods/contents';
import { wordContent } from '../../../wording/diary/wordContents';
import type { DishProps } from './mealProps';

/** What the food likely holds, each one tap from being corrected. */
export function ContentChips({ meal, dishes, onChange }: DishProps): ReactElement {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const facts = factsOf(meal, dishes);
  const { chances } = contentsOf(facts);
  const unanswered = contentsOf({ ...facts, answers: {} }).chances;
  const asks = asksAboutOnion(meal);
  const offered = chipsOf(meal);
  // What was tapped away keeps its chip, so that it can be tapped back.
  const shown = offered.filter((each) => showsAll || chances[each] >= LIKELY || unanswered[each] >= LIKELY);
  const guesses = shown.filter((each) => chances[each] >= LIKELY && isGuess(chances[each]));
  const holdsNone = offered.every((each) => facts.answers[each] === false);
  const label = t(asks ? 'diary.meal.alsoHolds' : 'diary.meal.holds');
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
            onPress={() => onChange(toggled(meal, dishes, each))}
          />
        ))}
        {(showsAll || holdsNone) && (
          <Chip
            icon="block"
            label={t('diary.meal.none')}
            checked={holdsNone}
            onPress={() => onChange(holdingNone(meal, dishes, !holdsNone))}
          />
        )}
        {shown.length < offered.length && (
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
