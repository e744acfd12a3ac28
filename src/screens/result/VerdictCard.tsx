import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { VerdictBadge } from '../../components/VerdictBadge';
import { foodById } from '../../domain/lexicon/foods';
import { verdictDriverOf } from '../../domain/scans/verdictDriver';
import type { Assessment, TriggerMatch } from '../../domain/scoring/assessment';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { nameList } from '../../i18n/nameList';
import { useFormats } from '../../i18n/useFormats';
import { useTolerances } from '../../stores/tolerances';
import { ScoreScale } from './ScoreScale';

export function VerdictCard({ assessment }: { assessment: Assessment }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const levels = useTolerances((state) => state.levels);
  const { verdict, uncertain, score, matches } = assessment;
  useAnnouncement(t(`common.verdicts.${verdict}`));

  const foodsOf = (named: readonly TriggerMatch[]): string =>
    nameList(
      t,
      formats,
      named.map((match) => foodById(match.foodId)?.name[formats.language] ?? match.token),
    );
  const driver = verdictDriverOf(assessment, levels);
  // Two forms of one food take the label's own words, or "wheat" would add up by itself.
  const addsUpForms =
    (driver.kind === 'addsUp' || driver.kind === 'toleratedAddsUp') &&
    new Set(driver.matches.map((match) => match.foodId)).size === 1;
  const foods = addsUpForms
    ? nameList(
        t,
        formats,
        driver.matches.map((match) => match.token),
      )
    : foodsOf(driver.matches);
  const groups = nameList(
    t,
    formats,
    driver.matches.map((match) => t(`common.groupsInSentence.${match.group}`)),
  );
  const potent = verdict === 'suitable' ? matches.filter((match) => match.potent) : [];

  return (
    <Card testID="verdict" aria-live="polite">
      <VerdictBadge size="large" verdict={verdict} uncertain={uncertain} />
      <AppText variant="lead">{t(`result.drivers.${driver.kind}`, { foods, groups })}</AppText>
      {potent.length > 0 && <AppText tone="muted">{t('result.potent', { foods: foodsOf(potent) })}</AppText>}
      {verdict !== 'unknown' && <ScoreScale score={score} verdict={verdict} />}
    </Card>
  );
}
