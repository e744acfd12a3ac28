import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Tag } from '../../../components/Tag';
import { Tappable } from '../../../components/Tappable';
import type { TriggerMatch } from '../../../domain/scoring/assessment';
import type { ToleranceSubject } from '../../../domain/tolerances/subjects';
import { useVoice } from '../../../hooks/useVoice';
import { wordMatchLevel, type WordedMatch } from '../../../wording/scan/wordMatch';
import { wordGroupList, wordSubject } from '../../../wording/tolerances/wordTolerances';

interface TriggerRowProps {
  match: TriggerMatch;
  worded: WordedMatch;
  onAdjust: (subject: ToleranceSubject) => void;
}

export function TriggerRow({ match, worded, onAdjust }: TriggerRowProps): ReactElement {
  const voice = useVoice();
  const { t, number } = voice;
  const [open, setOpen] = useState(false);
  const { group, groups, decidedBy } = match;
  const { name, facts, reason, subject } = worded;

  const groupName = group && t(`common.groups.${group}`);
  const tolerance = wordMatchLevel(match, voice);
  const contribution = number(match.contribution, 2);

  return (
    <View>
      <Tappable
        label={[name, groupName ?? [], tolerance, ...facts, t('scan.result.contribution', { contribution })]
          .flat()
          .join(', ')}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="gap-1 py-3 pl-5 pr-3"
      >
        <View className="flex-row items-center gap-2">
          <AppText variant="strong" className="min-w-0 flex-1">
            {name}
          </AppText>
          <AppText variant="strong" tabular>
            +{contribution}
          </AppText>
          <Icon name={open ? 'expand-less' : 'expand-more'} />
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {groupName !== null && <Tag label={groupName} />}
          <AppText variant="caption" tone="muted" className="shrink">
            {tolerance}
          </AppText>
        </View>
        {facts.length > 0 && (
          <AppText variant="caption" tone="hint">
            {facts.join(' · ')}
          </AppText>
        )}
      </Tappable>
      {open && (
        <View className="items-start gap-2 px-5 pb-4">
          <AppText>{reason}</AppText>
          {groups.length > 1 && 'group' in decidedBy && (
            <AppText tone="muted">
              {t('scan.result.alsoHolds', { groups: wordGroupList(groups, voice) })}
            </AppText>
          )}
          <Button
            variant="tonal"
            icon="tune"
            label={t('scan.result.adjustFood', { food: wordSubject(subject, voice) })}
            onPress={() => onAdjust(subject)}
          />
        </View>
      )}
    </View>
  );
}
