import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { JUDGED_DAYS, type DiaryFindings } from '../../domain/patterns/findings';
import { useVoice } from '../../hooks/useVoice';
import { Fact } from './Fact';

/** How much the diary can tell, and what would make it tell more. */
export function DiaryBasis({ findings }: { findings: DiaryFindings }): ReactElement {
  const { t } = useTranslation();
  const { list } = useVoice();
  const { mealCounts, seldomEatenGroups } = findings;
  const { total, followedUp } = mealCounts;

  return (
    <Section title={t('insights.basis.title')}>
      <RowGroup>
        <Fact
          icon="restaurant"
          title={t('insights.basis.followUps', { followedUp, total })}
          text={t('insights.basis.followUpsText')}
        />
        {seldomEatenGroups.length > 0 && (
          <Fact
            icon="hourglass-empty"
            title={t('insights.basis.seldom')}
            text={t('insights.basis.seldomText', {
              groups: list(seldomEatenGroups.map((group) => t(`common.groupsInSentence.${group}`))),
            })}
          />
        )}
        {findings.loggedDays > JUDGED_DAYS && (
          <Fact
            icon="history"
            title={t('insights.basis.recent', { days: JUDGED_DAYS })}
            text={t('insights.basis.recentText')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
