import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { PORTIONS } from '../../domain/diary/entries';
import { MAX_AMOUNT_LENGTH, type Amounts } from '../../domain/foodTests/foodTest';
import { useVoice } from '../../hooks/useVoice';
import { capitalised } from '../../i18n/formats';
import { wordSize } from '../../wording/foodTests/wordTest';

interface AmountFieldsProps {
  amounts: Amounts;
  onChange: (amounts: Amounts) => void;
}

export function AmountFields({ amounts, onChange }: AmountFieldsProps): ReactElement {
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
    </Section>
  );
}
