import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { FieldLabel } from '../../../components/FieldLabel';
import { TextField } from '../../../components/TextField';
import { suggestRemedies } from '../../../domain/remedies/suggestRemedies';
import { useOwnRemedies } from '../../../hooks/diary/useOwnRemedies';
import { useVoice } from '../../../hooks/useVoice';
import { capitalised } from '../../../i18n/formats';

interface RemedyFieldProps {
  value: string;
  problem: string | undefined;
  onChange: (name: string) => void;
}

/** The name of a remedy, tapped or typed. The suggestions stand above the field, where the keyboard can't cover them. */
export function RemedyField({ value, problem, onChange }: RemedyFieldProps): ReactElement {
  const { t, language } = useVoice();
  const own = useOwnRemedies();
  const names = own ? suggestRemedies(value, own, language).map(capitalised) : [];
  return (
    <View className="gap-1">
      <FieldLabel text={t('diary.remedy.name')} />
      <View className="flex-row flex-wrap gap-x-2">
        {names
          .filter((name) => name !== value)
          .map((name) => (
            <Chip key={name} label={name} onPress={() => onChange(name)} />
          ))}
      </View>
      <TextField
        hideLabel
        label={t('diary.remedy.name')}
        placeholder={t('diary.remedy.placeholder')}
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        error={problem}
      />
    </View>
  );
}
