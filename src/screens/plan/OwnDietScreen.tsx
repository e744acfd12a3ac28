import type { ReactElement } from 'react';
import { View } from 'react-native';
import { applyResults } from '../../actions/plan/changePlan';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { FODMAP_GROUPS } from '../../domain/fodmapGroups';
import type { PlanReport } from '../../domain/plan/report';
import { foodsAt, leavingOut, ownDiet } from '../../domain/plan/tolerances';
import { levelsOf } from '../../domain/scoring/tolerances';
import { exceptionsIn, groupSubject, levelOf, subjectId } from '../../domain/tolerances/subjects';
import { usePlan, usePlanReport } from '../../hooks/plan/plan';
import { useOpenFoodsThatFit } from '../../hooks/scan/useOpenFoodsThatFit';
import { useVoice } from '../../hooks/useVoice';
import { capitalised } from '../../i18n/formats';
import { useTolerances } from '../../stores/tolerances';
import { wordFood, wordSubjectTitle } from '../../wording/tolerances/wordTolerances';
import { ChangedProducts } from '../foodTests/result/ChangedProducts';

function Preview({ plan, outcomes }: PlanReport): ReactElement {
  const voice = useVoice();
  const chosen = useTolerances((state) => state.chosen);
  const { tolerances, foodTolerances } = ownDiet(plan, chosen, outcomes, plan.startedAt);
  const levels = levelsOf(tolerances, foodTolerances);
  const subjects = new Map(
    FODMAP_GROUPS.flatMap((group) => [groupSubject(group), ...exceptionsIn(group, levels)]).map((subject) => [
      subjectId(subject),
      subject,
    ]),
  );
  return (
    <>
      <AppText tone="muted">{voice.t('plan.ownDiet.preview')}</AppText>
      <Card>
        {[...subjects].map(([id, subject]) => {
          const level = levelOf(subject, levels) ?? 'unknown';
          return (
            <View key={id} accessible className="flex-row flex-wrap justify-between gap-x-3">
              <AppText
                variant={subject.kind === 'group' ? 'strong' : undefined}
                className={subject.kind === 'group' ? '' : 'pl-4'}
              >
                {wordSubjectTitle(subject, voice)}
              </AppText>
              <AppText tone="muted">{voice.t(`tolerances.levels.${level}`)}</AppText>
            </View>
          );
        })}
      </Card>
    </>
  );
}

function WhatCameBack(): ReactElement {
  const voice = useVoice();
  const { t } = voice;
  const { chosen, levels } = useTolerances();
  const { tolerances, foodTolerances } = leavingOut(chosen, 0).strict;
  const lists = (['tolerates', 'limited'] as const)
    .map((level) => ({ level, names: foodsAt(level, levels).map((foodId) => wordFood(foodId, voice)) }))
    .filter(({ names }) => names.length > 0);
  return (
    <>
      {lists.length === 0 && <Notice text={t('plan.ownDiet.nothingBack')} />}
      {lists.map(({ level, names }) => (
        <Card key={level}>
          <AppText role="heading" aria-level={2} variant="title">
            {t(`plan.ownDiet.${level}`)}
          </AppText>
          <AppText tone="muted">{capitalised(voice.list(names))}</AppText>
        </Card>
      ))}
      <Section title={t('plan.ownDiet.products')}>
        <ChangedProducts before={levelsOf(tolerances, foodTolerances)} after={levels} onlyGreen />
      </Section>
    </>
  );
}

/** The plan's last step: first what it will set, and then what that brought back. */
export function OwnDietScreen(): ReactElement {
  const { t } = useVoice();
  const openFoods = useOpenFoodsThatFit();
  const query = usePlanReport(usePlan().data ?? null);
  const report = query.data;
  const footer = report?.plan.end ? (
    <Button label={t('plan.diary.foods')} onPress={openFoods} />
  ) : (
    <Button
      label={t('plan.ownDiet.apply')}
      disabled={!report}
      onPress={() => report && applyResults(report.outcomes)}
    />
  );
  return (
    <Screen title={t('plan.phases.ownDiet')} footer={footer}>
      <Loaded query={query}>
        {(loaded) => (loaded.plan.end ? <WhatCameBack /> : <Preview {...loaded} />)}
      </Loaded>
    </Screen>
  );
}
