import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import type { Pattern, PatternSubject } from '../../domain/patterns/findings';
import { usePatternWording } from '../../hooks/insights/patternWording';
import type { DiarySource } from '../../hooks/insights/useInsights';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface PatternRowProps {
  pattern: Pattern;
  /** Every pattern of the diary. */
  all: readonly Pattern[];
  source: DiarySource;
}

/** A pattern at a glance. One that stands out is larger and brighter than the rest. */
export function PatternRow({ pattern, all, source }: PatternRowProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const wording = usePatternWording();
  const { kind, key, standsOut } = pattern;

  const name = wording.name(pattern);
  const lift = wording.lift(pattern.lift);
  const facts = [
    ...(pattern.possibleLink ? [t('insights.possibleLink')] : []),
    t('insights.pattern.meals', { count: pattern.exposures }),
  ];
  const sentence = wording.sentence(pattern, all);
  const foods = standsOut && kind === 'group' && wording.foods(pattern);
  const details = [
    foods && t('insights.pattern.mostlyFrom', { foods }),
    standsOut && wording.inseparable(pattern),
  ].filter(Boolean);
  const headline = [
    name,
    wording.judgement(pattern, all),
    ...facts,
    t('insights.pattern.liftSpoken', { lift }),
  ];

  return (
    <Tappable
      label={[`${headline.join(', ')}.`, sentence, ...details].join(' ')}
      onPress={() => navigate('Evidence', { source, subject: { kind, key } as PatternSubject })}
      className={`gap-1.5 pl-5 pr-3 ${standsOut ? 'py-4' : 'py-3'}`}
    >
      <View>
        <View className="flex-row items-center gap-1">
          <AppText variant={standsOut ? 'title' : 'strong'} numberOfLines={3} className="flex-1 pr-1">
            {name}
          </AppText>
          <AppText variant="caption" tone="hint">
            {t('insights.pattern.liftLabel')}
          </AppText>
          <AppText variant={standsOut ? 'title' : 'body'} tone={standsOut ? 'symptom' : 'muted'} tabular>
            {lift}
          </AppText>
          <Icon name="chevron-right" />
        </View>
        <AppText variant="caption" tone="hint">
          {facts.join(' · ')}
        </AppText>
      </View>
      <AppText tone={standsOut ? 'ink' : 'muted'} className="pr-2">
        {sentence}
      </AppText>
      {details.length > 0 && (
        <AppText tone="muted" className="pr-2">
          {details.join(' ')}
        </AppText>
      )}
    </Tappable>
  );
}
