import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { leadFindings, unjudgedGroups } from '../../domain/insights/patternTiers';
import { whyNothingStandsOut } from '../../domain/insights/whyNothingStandsOut';
import type { FactorLink } from '../../domain/patterns/findings';
import type { FindingsProps } from '../../hooks/insights/useInsights';
import { useVoice } from '../../hooks/useVoice';
import { wordGroupList } from '../../wording/tolerances/wordTolerances';
import { LeadRow, PatternLine } from './PatternRows';

function FactorLine({ factor, symptoms }: FactorLink): ReactElement {
  const { t } = useVoice();
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={symptoms === 'more' ? 'north-east' : 'south-east'} size={16} />
      <AppText className="flex-1">{t(`insights.factors.${factor}.${symptoms}`)}</AppText>
    </View>
  );
}

/** What stands out, or why nothing does, and what else goes with symptoms. */
export function LeadFindings({ findings, source }: FindingsProps): ReactElement {
  const voice = useVoice();
  const { t } = voice;
  const { patterns, factors } = findings;
  const leads = leadFindings(patterns);
  const reason = whyNothingStandsOut(findings);
  const unjudged = leads.length > 0 || reason === 'chance' ? unjudgedGroups(findings) : [];

  return (
    <Section title={t('insights.standsOut')}>
      {leads.map(({ lead, followers }) => (
        <RowGroup key={lead.kind + lead.key}>
          <LeadRow pattern={lead} all={patterns} source={source} />
          {followers.map((pattern) => (
            <PatternLine key={pattern.kind + pattern.key} pattern={pattern} all={patterns} source={source} />
          ))}
        </RowGroup>
      ))}
      {(leads.length === 0 || factors.length > 0) && (
        <Card className="py-4">
          {leads.length === 0 && <AppText variant="strong">{t(`insights.nothing.${reason}`)}</AppText>}
          {factors.map((link) => (
            <FactorLine key={link.factor} {...link} />
          ))}
        </Card>
      )}
      {findings.tookSilenceForCalm && (
        <AppText variant="caption" tone="hint">
          {t('insights.silence')}
        </AppText>
      )}
      {unjudged.length > 0 && (
        <AppText variant="caption" tone="hint">
          {t('insights.seldom', { groups: wordGroupList(unjudged, voice) })}
        </AppText>
      )}
    </Section>
  );
}
