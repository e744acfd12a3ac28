import { CommonActions, StackActions, type StaticScreenProps } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Disclaimer } from '../../../components/Disclaimer';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { tidyName } from '../../../domain/diary/mealDraft';
import { sizeOf } from '../../../domain/looseFood/portionChoices';
import { assessLooseFood, readLooseFood } from '../../../domain/looseFood/readLooseFood';
import { suggestionsFor } from '../../../domain/looseFood/suggestions';
import { withoutAmount } from '../../../domain/quantities/amountsInName';
import type { Scorer } from '../../../domain/scoring/assessment';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useVoice } from '../../../hooks/useVoice';
import { capitalised } from '../../../i18n/formats';
import { useTolerances } from '../../../stores/tolerances';
import { wordGrams } from '../../../wording/scan/wordAmounts';
import { wordLooseFood, wordLooseMatch } from '../../../wording/scan/wordLooseFood';
import { LeftOutLine } from '../../foodTests/LeftOutLine';
import { ResultActions } from '../result/ResultActions';
import { TriggerList } from '../result/TriggerList';
import { FoodAlternatives } from '../result/Alternatives';
import { VerdictCard } from '../result/VerdictCard';
import { FoodAmount } from './FoodAmount';
import { SuggestionRows } from './SuggestionRows';

/** The verdict on a food or dish without a label. Nothing is stored until it is logged. */
export function FoodResultScreen({ route }: StaticScreenProps<{ name: string }>): ReactElement {
  const { name } = route.params;
  const voice = useVoice();
  const { t, language } = voice;
  const navigation = useAppNavigation();
  const levels = useTolerances((state) => state.levels);
  const food = useMemo(() => readLooseFood(name), [name]);
  const scorer: Scorer = (each) => assessLooseFood(food, each);
  const assessment = scorer(levels);
  const { matches } = assessment;
  const alike = food.unknownWords.length > 0 ? suggestionsFor(name, [], language) : [];
  const title = capitalised(name);
  const { single } = food;
  const portion =
    single?.grams && single.food.lowPortion ? sizeOf(single.grams, single.food.lowPortion) : undefined;
  const log = (): void => navigation.navigate('Entry', { type: 'meal', mealName: title, portion });
  // An amount that is chosen becomes part of the name, so the diary reads it as this screen does.
  const choose = (grams: number): void =>
    navigation.dispatch(
      CommonActions.setParams({
        name: tidyName(`${withoutAmount(name)} (${wordGrams(grams, single?.food, voice)})`),
      }),
    );

  return (
    <Screen
      title={title}
      footer={<ResultActions scorer={scorer} matches={matches} food={single?.food} onLog={log} />}
    >
      <VerdictCard assessment={assessment} worded={wordLooseFood(food, assessment, voice)} />
      {single && <FoodAmount single={single} onChoose={choose} />}
      <LeftOutLine scorer={scorer} matches={matches} />
      {alike.length > 0 && (
        <Section title={t('scan.food.didYouMean')}>
          <SuggestionRows
            suggestions={alike}
            onChoose={(chosen) =>
              navigation.dispatch(StackActions.replace('FoodResult', { name: chosen.name }))
            }
          />
        </Section>
      )}
      <TriggerList
        scorer={scorer}
        assessment={assessment}
        word={(match) => wordLooseMatch(food, match, voice)}
      />
      <FoodAlternatives name={name} assessment={assessment} />
      {(food.varies || !food.reading.isList) && (
        <Button
          variant="plain"
          icon="keyboard"
          label={t('scan.food.typeList')}
          onPress={() => navigation.navigate('ListEditor', {})}
        />
      )}
      <Disclaimer brief />
    </Screen>
  );
}
