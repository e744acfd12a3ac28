import { memo, type ReactElement } from 'react';
import { RowGroup } from '../../components/RowGroup';
import { hasValues } from '../../domain/insights/dailySeries';
import type { DiarySource, Insights } from '../../hooks/insights/useInsights';
import { FoodTestsRow } from '../foodTests/FoodTestsRow';
import { LeadFindings } from './LeadFindings';
import { NeedMoreData } from './NeedMoreData';
import { OtherLinks } from './OtherLinks';
import { ProgressSection } from './ProgressSection';
import { SummaryLink } from './SummaryLink';
import { WhatNow } from './WhatNow';

/** The same for the user's diary and the example, which only has nothing to act on. */
export const InsightsBody = memo(function InsightsBody({
  findings,
  source,
  ...course
}: Insights & { source: DiarySource }): ReactElement {
  if (!findings.enoughData) {
    return (
      <>
        <NeedMoreData loggedDays={findings.loggedDays} />
        {hasValues(course.days) && <ProgressSection {...course} />}
        <RowGroup>
          <FoodTestsRow />
          <SummaryLink />
        </RowGroup>
      </>
    );
  }
  return (
    <>
      <ProgressSection {...course} />
      <LeadFindings findings={findings} source={source} />
      {source === 'own' && <WhatNow findings={findings} />}
      <OtherLinks findings={findings} source={source} />
    </>
  );
});
