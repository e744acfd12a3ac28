import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { TextField } from '../../components/TextField';
import { foodsNamedLike } from '../../domain/foodTests/foodsNamedLike';
import { groupTestedBy, USUAL_TEST_FOODS } from '../../domain/foodTests/testFoods';
import { useVoice } from '../../hooks/useVoice';
import { wordTestName } from '../../wording/foodTests/wordResult';
import { wordGroupList } from '../../wording/tolerances/wordTolerances';

const USUAL = Object.values(USUAL_TEST_FOODS).flat();
/** Fewer letters find nothing yet, which is no reason to say so. */
const SHORTEST_MISS = 3;
const LONGEST_NAME = 60;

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
  const isMiss = found.length === 0 && typed.trim().length >= SHORTEST_MISS;
  const shown = found.length > 0 ? found : [...new Set([...offered, ...(chosen ? [chosen] : [])])];

  const choose = (foodId: string): void => {
    Keyboard.dismiss();
    setTyped('');
    onChoose(foodId);
  };

  return (
    <View className="gap-2">
      <TextField
        label={t('foodTests.start.food')}
        placeholder={t('foodTests.start.search')}
        error={isMiss ? t('foodTests.start.notFound') : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => found[0] && choose(found[0])}
        maxLength={LONGEST_NAME}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
      />
      <View role="radiogroup" aria-label={t('foodTests.start.foods')} className="flex-row flex-wrap gap-x-2">
        {shown.map((foodId) => {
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
    </View>
  );
}
