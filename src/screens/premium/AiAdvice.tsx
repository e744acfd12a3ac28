import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { VerdictBadge } from '../../components/VerdictBadge';
import type { AiResult } from '../../domain/api/schemas';
import type { Scan } from '../../domain/scan/scan';
import { useAssessment } from '../../hooks/scan/useAssessment';
import { useVoice } from '../../hooks/useVoice';

function Named({ name, children }: { name: string; children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <AppText variant="strong" className="shrink">
        {name}
      </AppText>
      {children}
    </View>
  );
}

/** The model's advice, with the app's own verdict repeated beside it. */
export function AiAdvice({ scan, result }: { scan: Scan; result: AiResult }): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const { verdict, tag } = useAssessment(scan).assessment;

  return (
    <Section title={t('premium.ai.title')}>
      <Card testID="ai-advice">
        <Named name={t('premium.ai.ruleVerdict')}>
          <VerdictBadge verdict={verdict} uncertain={tag} />
        </Named>
        <Named name={t('premium.ai.advice')}>
          <VerdictBadge verdict={result.verdict} uncertain />
        </Named>
        {verdict !== result.verdict && verdict !== 'unknown' && <Notice text={t('premium.ai.differs')} />}
        <AppText>{result.summary}</AppText>
        {result.perIngredient.map(({ token, group, note }, index) => (
          <View key={index} className="gap-0.5 border-t border-divider pt-3">
            <Named name={token}>{group && <Tag label={t(`common.groups.${group}`)} />}</Named>
            <AppText tone="muted">{note}</AppText>
          </View>
        ))}
        <AppText variant="caption" tone="hint">
          {t('premium.ai.madeOn', { date: voice.date(result.createdAt) })}
        </AppText>
      </Card>
    </Section>
  );
}
