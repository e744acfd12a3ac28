import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import type { Pattern, PatternSubject } from '../../domain/patterns/findings';
import type { DiarySource } from '../../hooks/insights/useInsights';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVoice } from '../../hooks/useVoice';
import { wordPatternRow } from '../../wording/insights/patternWording';

interface PatternRowProps {
  pattern: Pattern;
  /** Every pattern of the diary. */
  all: readonly Pattern[];
  source: DiarySource;
}

/** A pattern at a glance. One that stands out is larger and brighter than the rest. */
export function PatternRow({ pattern, all, source }: PatternRowProps): ReactElement {
  const voice = useVoice();
  const { navigate } = useAppNavigation();
  const { kind, key, standsOut } = pattern;
  const { name, lift, facts, sentence, details, spoken } = wordPatternRow(pattern, all, voice);

  return (
    <Tappable
      label={spoken}
      onPress={() => navigate('Evidence', { source, subject: { kind, key } as PatternSubject })}
      className={`gap-1.5 pl-5 pr-3 ${standsOut ? 'py-4' : 'py-3'}`}
    >
      <View>
        <View className="flex-row items-center gap-1">
          <AppText variant={standsOut ? 'title' : 'strong'} numberOfLines={3} className="flex-1 pr-1">
            {name}
          </AppText>
          <AppText variant="caption" tone="hint">
            {voice.t('insights.pattern.liftLabel')}
          </AppText>
          <AppText variant={standsOut ? 'title' : 'body'} tone={standsOut ? 'symptom' : 'muted'} tabular>
            {lift}
          </AppText>
          <Icon name="chevron-right" />
        </View>
        <AppText variant="caption" tone="hint">
          {facts}
        </AppText>
      </View>
      <AppText tone={standsOut ? 'ink' : 'muted'} className="pr-2">
        {sentence}
      </AppText>
      {details !== '' && (
        <AppText tone="muted" className="pr-2">
          {details}
        </AppText>
      )}
    </Tappable>
  );
}
