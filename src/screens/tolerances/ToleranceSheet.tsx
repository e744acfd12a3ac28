import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Sheet } from '../../components/Sheet';
import { VerdictBadge } from '../../components/VerdictBadge';
import type { FodmapGroup } from '../../domain/fodmapGroups';
import type { LabelReading } from '../../domain/labels/labelReading';
import { assess } from '../../domain/scoring/assess';
import { useToleranceChoice } from '../../hooks/tolerances/useToleranceChoice';
import { useTolerances } from '../../stores/tolerances';

const LEVELS_IN_ORDER = ['tolerates', 'limited', 'avoid', 'unknown'] as const;

interface ToleranceSheetProps {
  /** The group that it opens on. */
  group: FodmapGroup;
  /** The groups to switch between. */
  groups?: readonly FodmapGroup[];
  /** With a label, each level shows the verdict that it would give. */
  reading?: LabelReading;
  onClose: () => void;
}

export function ToleranceSheet({
  group: firstGroup,
  groups = [],
  reading,
  onClose,
}: ToleranceSheetProps): ReactElement {
  const { t } = useTranslation();
  const [group, setGroup] = useState(firstGroup);
  const levels = useTolerances((state) => state.levels);
  const { choose, undo } = useToleranceChoice();
  const name = t(`common.groups.${group}`);
  const switches = groups.length > 1;

  return (
    <Sheet title={switches ? t('scan.result.adjust') : name} onClose={onClose}>
      {switches && (
        <View
          role="radiogroup"
          aria-label={t('scan.result.group')}
          className="-mb-1 flex-row flex-wrap gap-x-2"
        >
          {groups.map((each) => (
            <Chip
              key={each}
              role="radio"
              label={t(`common.groups.${each}`)}
              checked={each === group}
              onPress={() => setGroup(each)}
            />
          ))}
        </View>
      )}
      <AppText tone="muted">
        {t(`tolerances.foods.${group}`)}. {t('tolerances.coversAll')}
      </AppText>
      <View role="radiogroup" aria-label={name} className="gap-1.5">
        {LEVELS_IN_ORDER.map((level) => {
          const outcome = reading && assess(reading, { ...levels, [group]: level });
          return (
            <ChoiceRow
              key={level}
              title={t(`tolerances.levels.${level}`)}
              detail={t(`tolerances.levelHints.${level}`)}
              spokenExtra={
                outcome && t('tolerances.wouldGive', { verdict: t(`common.verdicts.${outcome.verdict}`) })
              }
              checked={levels[group] === level}
              onPress={() => choose(group, level)}
              extra={outcome && <VerdictBadge verdict={outcome.verdict} uncertain={outcome.uncertain} />}
            />
          );
        })}
      </View>
      <View className="flex-row gap-2">
        <Button
          variant="tonal"
          label={t('common.undo')}
          disabled={!undo}
          onPress={() => undo?.()}
          className="shrink grow"
        />
        <Button label={t('common.done')} onPress={onClose} className="grow" />
      </View>
    </Sheet>
  );
}
