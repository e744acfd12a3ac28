import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FoldingRow } from '../../../components/FoldingRow';
import type { TriggerMatch } from '../../../domain/scoring/assessment';
import type { ToleranceSubject } from '../../../domain/tolerances/subjects';
import { useVoice } from '../../../hooks/useVoice';
import { capitalised } from '../../../i18n/formats';
import { wordMatchLevel, wordShortLevel, type WordedMatch } from '../../../wording/scan/wordMatch';
import { wordGroupList, wordSubject } from '../../../wording/tolerances/wordTolerances';

interface TriggerRowProps {
  match: TriggerMatch;
  worded: WordedMatch;
  onAdjust: (subject: ToleranceSubject) => void;
}

export function TriggerRow({ match, worded, onAdjust }: TriggerRowProps): ReactElement {
  const voice = useVoice();
  const { t, number } = voice;
  const { group, groups, decidedBy } = match;
  const { name, quantity, facts, reason, subject } = worded;

  const groupName = group && t(`common.groups.${group}`);
  const tolerance = wordMatchLevel(match, voice);
  const contribution = number(match.contribution, 2);
  const adds = t('scan.result.contribution', { contribution });

  return (
    <FoldingRow
      title={[capitalised(name), quantity].filter(Boolean).join(' · ')}
      detail={[groupName, wordShortLevel(match, voice)].filter(Boolean).join(' · ')}
      value={`+${contribution}`}
      spoken={[name, groupName, tolerance, ...facts, quantity, adds].filter(Boolean).join(', ')}
    >
      <View className="items-start gap-2 px-5 pb-4">
        {reason ? <AppText>{reason}</AppText> : null}
        {groups.length > 1 && 'group' in decidedBy && (
          <AppText tone="muted">
            {t('scan.result.alsoHolds', { groups: wordGroupList(groups, voice) })}
          </AppText>
        )}
        <AppText variant="caption" tone="hint">
          {[...facts, tolerance].join(' · ')}
        </AppText>
        <Button
          variant="tonal"
          icon="tune"
          label={t('scan.result.adjustFood', { food: wordSubject(subject, voice) })}
          onPress={() => onAdjust(subject)}
        />
      </View>
    </FoldingRow>
  );
}
