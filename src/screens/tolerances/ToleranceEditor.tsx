import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { FODMAP_GROUPS } from '../../domain/fodmapGroups';
import {
  ALL_GROUPS,
  exceptionsIn,
  freeExceptions,
  groupSubject,
  levelOf,
  subjectId,
  type ToleranceSubject,
} from '../../domain/tolerances/subjects';
import { useVoice } from '../../hooks/useVoice';
import { useTolerances } from '../../stores/tolerances';
import { wordSubjectTitle } from '../../wording/tolerances/wordTolerances';
import { ToleranceSheet } from './ToleranceSheet';

export function ToleranceEditor(): ReactElement {
  const voice = useVoice();
  const { t } = voice;
  const levels = useTolerances((state) => state.levels);
  const [open, setOpen] = useState<ToleranceSubject | null>(null);

  const row = (subject: ToleranceSubject, detail?: string): ReactElement => (
    <ListRow
      title={wordSubjectTitle(subject, voice)}
      value={t(`tolerances.levels.${levelOf(subject, levels) ?? 'unknown'}`)}
      detail={detail}
      onPress={() => setOpen(subject)}
    />
  );

  return (
    <>
      <AppText tone="muted">{t('tolerances.intro')}</AppText>
      <Button
        variant="tonal"
        icon="done-all"
        label={t('tolerances.allGroups.set')}
        onPress={() => setOpen(ALL_GROUPS)}
      />
      <RowGroup>
        {FODMAP_GROUPS.map((group) => (
          <View key={group} testID={`tolerances-${group}`}>
            {row(groupSubject(group), t(`tolerances.foods.${group}`))}
            {exceptionsIn(group, levels).map((exception) => (
              <View key={subjectId(exception)} className="mb-2 ml-4 border-l-2 border-selected">
                {row(exception)}
              </View>
            ))}
          </View>
        ))}
        {freeExceptions(levels).map((food) => (
          <View key={subjectId(food)}>{row(food)}</View>
        ))}
      </RowGroup>
      {open && <ToleranceSheet subject={open} onClose={() => setOpen(null)} />}
    </>
  );
}
