import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Tag } from '../../../components/Tag';
import { Tappable } from '../../../components/Tappable';
import type { FodmapGroup } from '../../../domain/fodmapGroups';
import { foodById } from '../../../domain/lexicon/foods';
import type { TriggerMatch } from '../../../domain/scoring/assessment';
import { useVoice } from '../../../hooks/useVoice';
import { useTolerances } from '../../../stores/tolerances';
import { wordMatchFacts } from '../../../wording/scan/wordVerdict';

interface TriggerRowProps {
  match: TriggerMatch;
  onAdjust: (group: FodmapGroup) => void;
}

export function TriggerRow({ match, onAdjust }: TriggerRowProps): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const { language, number, list } = voice;
  const level = useTolerances((state) => state.levels[match.group]);
  const [open, setOpen] = useState(false);
  const { token, group, groups, doubt } = match;
  const food = foodById(match.foodId);

  const name = doubt === 'guessedSpelling' && food ? `${token} → ${food.name[language]}` : token;
  const groupName = t(`common.groups.${group}`);
  const tolerance = t(`scan.result.yourLevel.${level}`);
  const contribution = number(match.contribution, 2);
  const facts = wordMatchFacts(match, voice);

  return (
    <View>
      <Tappable
        label={[name, groupName, tolerance, ...facts, t('scan.result.contribution', { contribution })].join(
          ', ',
        )}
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
          <Tag label={groupName} />
          <AppText variant="caption" tone="muted" className="shrink">
            {tolerance}
          </AppText>
        </View>
        <AppText variant="caption" tone="hint">
          {facts.join(' · ')}
        </AppText>
      </Tappable>
      {open && (
        <View className="items-start gap-2 px-5 pb-4">
          <AppText>{food?.reason[language]}</AppText>
          {groups.length > 1 && (
            <AppText tone="muted">
              {t('scan.result.alsoHolds', {
                groups: list(groups.map((each) => t(`common.groupsInSentence.${each}`))),
              })}
            </AppText>
          )}
          <Button
            variant="tonal"
            icon="tune"
            label={t('scan.result.adjustGroup', { group: t(`common.groupsInSentence.${group}`) })}
            onPress={() => onAdjust(group)}
          />
        </View>
      )}
    </View>
  );
}
