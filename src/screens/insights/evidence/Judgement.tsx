import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Tag } from '../../../components/Tag';
import { tierOf } from '../../../domain/insights/patternTiers';
import type { Pattern } from '../../../domain/patterns/findings';
import { useVoice } from '../../../hooks/useVoice';
import { patternWording } from '../../../wording/insights/patternWording';

export function Judgement({ pattern, all }: { pattern: Pattern; all: readonly Pattern[] }): ReactElement {
  const { t } = useTranslation();
  const wording = patternWording(useVoice());
  const inseparable = wording.inseparable(pattern);

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText role="heading" aria-level={2} variant="headline" className="shrink">
          {wording.judgement(pattern, all)}
        </AppText>
        {pattern.possibleLink && <Tag label={t('insights.possibleLink')} />}
      </View>
      <View className="gap-1">
        <AppText>{wording.sentence(pattern, all)}</AppText>
        <AppText tone="muted">{t(`insights.evidence.judgement.${tierOf(pattern, all)}`)}</AppText>
      </View>
      {inseparable && <Notice icon="link" text={inseparable} />}
    </Card>
  );
}
