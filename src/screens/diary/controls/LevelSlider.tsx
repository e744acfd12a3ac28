import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { MAX_LEVEL } from '../../../domain/diary/entries';
import { colors } from '../../../theme/tokens';
import { LevelTrack } from './LevelTrack';

interface LevelSliderProps {
  label: string;
  /** Null while unrated. */
  value: number | null;
  tone: 'symptom' | 'stress';
  onChange: (value: number) => void;
}

/** From 0 to 10. */
export function LevelSlider({ label, value, tone, onChange }: LevelSliderProps): ReactElement {
  const { t } = useTranslation();
  const shownTone = value === null ? 'hint' : tone;
  return (
    <View>
      <View aria-hidden className="-mb-1.5 flex-row items-center gap-2">
        <AppText variant="strong" className="flex-1">
          {label}
        </AppText>
        <AppText variant="title" tone={shownTone} tabular>
          {value ?? '–'}
        </AppText>
      </View>
      <LevelTrack
        label={label}
        value={value ?? 0}
        spokenValue={
          value === null ? t('diary.symptom.unrated') : t('diary.row.outOf', { value, most: MAX_LEVEL })
        }
        color={colors[shownTone]}
        onChange={onChange}
      />
    </View>
  );
}
