import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CAUTION_FROM, UNSUITABLE_FROM, type Verdict } from '../../../domain/scoring/assessment';
import { useVoice } from '../../../hooks/useVoice';
import { colors } from '../../../theme/tokens';

const BANDS = [
  { verdict: 'suitable', from: 0, to: CAUTION_FROM },
  { verdict: 'caution', from: CAUTION_FROM, to: UNSUITABLE_FROM },
  { verdict: 'unsuitable', from: UNSUITABLE_FROM, to: 1 },
] as const;

/** Rounded down, so that 0.296 never reads as the 0.30 that it did not reach. */
const hundredthsOf = (score: number): number => Math.floor(Math.round(score * 1000) / 10) / 100;

export function ScoreScale({ score, verdict }: { score: number; verdict: Verdict }): ReactElement {
  const { t } = useTranslation();
  const { number } = useVoice();
  const shown = number(hundredthsOf(score), 2);
  const spoken = t('scan.result.scoreSpoken', {
    score: shown,
    caution: number(CAUTION_FROM),
    unsuitable: number(UNSUITABLE_FROM),
  });

  return (
    <View accessible role="img" aria-label={spoken} className="flex-row items-center gap-3 pt-1">
      <AppText variant="label" tone="muted">
        {t('scan.result.score')}
      </AppText>
      <View className="h-5 flex-1 flex-row items-center gap-0.5">
        {BANDS.map((band) => (
          <View
            key={band.verdict}
            className="h-2 rounded-full"
            style={{
              flex: band.to - band.from,
              backgroundColor: colors[band.verdict],
              opacity: band.verdict === verdict ? 1 : 0.3,
            }}
          />
        ))}
        <View
          className="absolute -ml-1 h-5 w-2 rounded-full border-2 border-card bg-action"
          style={{ left: `${score * 100}%` }}
        />
      </View>
      <AppText variant="label" tabular>
        {shown}
      </AppText>
    </View>
  );
}
