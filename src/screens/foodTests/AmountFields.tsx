import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { PORTIONS } from '../../domain/diary/entries';
import { MAX_AMOUNT_LENGTH, type Amounts } from '../../domain/foodTests/foodTest';
import { unitsFor } from '../../domain/foodTests/measures';
import { useVoice } from '../../hooks/useVoice';
import { capitalised } from '../../i18n/formats';
import { lacksUnit, withUnit } from '../../wording/foodTests/wordAmounts';
import { wordSize } from '../../wording/foodTests/wordTest';

interface AmountFieldsProps {
  foodId: string;
  amounts: Amounts;
  onChange: (amounts: Amounts) => void;
}

export function AmountFields({ foodId, amounts, onChange }: AmountFieldsProps): ReactElement {
  const voice = useVoice();
  const { t } = voice;
  return (
    <Section title={t('foodTests.start.amounts')}>
      <AppText tone="muted">{t('foodTests.start.amountsHint')}</AppText>
      {PORTIONS.map((size) => (
        <TextField
          key={size}
          label={capitalised(t('foodTests.portion', { size: wordSize(size, voice) }))}
          value={amounts[size] ?? ''}
          onChangeText={(amount) => onChange({ ...amounts, [size]: amount })}
          maxLength={MAX_AMOUNT_LENGTH}
          autoCapitalize="none"
        />
      ))}
      {lacksUnit(amounts) && (
        <View className="flex-row flex-wrap gap-x-2">
          {unitsFor(foodId).map((unit) => (
            <Chip
              key={unit}
              icon="add"
              label={t(`foodTests.units.${unit}_other`)}
              onPress={() => onChange(withUnit(amounts, unit, voice))}
            />
          ))}
        </View>
      )}
    </Section>
  );
}
