import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import type { PatternSubject } from '../../../domain/patterns/findings';
import { groupSubject } from '../../../domain/tolerances/subjects';
import { useTolerances } from '../../../stores/tolerances';
import { ToleranceSheet } from '../../tolerances/ToleranceSheet';
import { SummaryLink } from '../SummaryLink';

/** For a pattern that stands out in the user's own diary. */
export function NextStep({ subject }: { subject: PatternSubject }): ReactElement {
  const { t } = useTranslation();
  const levels = useTolerances((state) => state.levels);
  const [adjusting, setAdjusting] = useState(false);
  const group = subject.kind === 'group' ? subject.key : null;

  return (
    <Section title={t('insights.evidence.next')}>
      <AppText tone="muted">
        {t(group ? 'insights.evidence.nextGroup' : 'insights.evidence.nextDish')}
      </AppText>
      <RowGroup>
        {group && (
          <ListRow
            icon="tune"
            title={t('insights.evidence.tolerance', { group: t(`common.groupsInSentence.${group}`) })}
            detail={t(`tolerances.levels.${levels[group]}`)}
            onPress={() => setAdjusting(true)}
          />
        )}
        <SummaryLink />
      </RowGroup>
      {group && adjusting && (
        <ToleranceSheet subject={groupSubject(group)} onClose={() => setAdjusting(false)} />
      )}
    </Section>
  );
}
