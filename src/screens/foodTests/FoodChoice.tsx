import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { FieldLabel } from '../../components/FieldLabel';
import { TextField } from '../../components/TextField';
import { foodsNamedLike } from '../../domain/foodTests/foodsNamedLike';
import { groupTestedBy, USUAL_TEST_FOODS } from '../../domain/foodTests/testFoods';
import { useVoice } from '../../hooks/useVoice';
import { wordTestName } from '../../wording/foodTests/wordResult';
import { wordGroupList } from '../../wording/tolerances/wordTolerances';

const USUAL = Object.values(USUAL_TEST_FOODS).flat();
/** Fewer letters find nothing yet, which is no reason to say so. */
const SHORTEST_MISS = 3;

interface FoodChoiceProps {
  offered?: readonly string[];
  chosen: string | null;
  onChoose: (foodId: string) => void;
}

export function FoodChoice({ offered = USUAL, chosen, onChoose }: FoodChoiceProps): ReactElement {
  const voice = useVoice();
  const { t } = voice;
  const [typed, setTyped] = useState('');
  const found = foodsNamedLike(typed, voice.language);

  const choose = (foodId: string): void => {
    Keyboard.dismiss();
    setTyped('');
    onChoose(foodId);
  };
  const chips = (label: string, foodIds: readonly string[]): ReactElement => (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {foodIds.map((foodId) => {
        const group = groupTestedBy(foodId);
        const name = wordTestName({ foodId }, voice);
        return (
          <Chip
            key={foodId}
            role="radio"
            label={group ? `${name} (${wordGroupList([group], voice)})` : name}
            checked={foodId === chosen}
            onPress={() => choose(foodId)}
          />
        );
      })}
    </View>
  );

  return (
    <>
      <View>
        <FieldLabel text={t('foodTests.start.food')} />
        {chips(t('foodTests.start.food'), [...new Set([...offered, ...(chosen ? [chosen] : [])])])}
      </View>
      <TextField
        label={t('foodTests.start.search')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => found[0] && choose(found[0])}
        maxLength={60}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
      />
      {found.length > 0 && chips(t('foodTests.start.search'), found)}
      {found.length === 0 && typed.trim().length >= SHORTEST_MISS && (
        <AppText tone="muted" aria-live="polite">
          {t('foodTests.start.notFound')}
        </AppText>
      )}
    </>
  );
}
