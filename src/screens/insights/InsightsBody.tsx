import { memo, type ReactElement } from 'react';
import type { DiarySource, Insights } from '../../hooks/insights/useInsights';
import { ChartSection } from './ChartSection';
import { DiaryBasis } from './DiaryBasis';
import { LeadFindings } from './LeadFindings';
import { NeedMoreData } from './NeedMoreData';
import { OtherLinks } from './OtherLinks';

/** The same for the user's diary and the example. */
export const InsightsBody = memo(function InsightsBody({
  findings,
  days,
  source,
}: Insights & { source: DiarySource }): ReactElement {
  const hasRatings = days.some(({ symptoms, stress }) => symptoms !== null || stress !== null);
  return (
    <>
      {findings.enoughData ? (
        <LeadFindings findings={findings} source={source} />
      ) : (
        <NeedMoreData loggedDays={findings.loggedDays} />
      )}
      {(findings.enoughData || hasRatings) && <ChartSection days={days} />}
      {findings.patterns.length > 0 && <OtherLinks findings={findings} source={source} />}
      {findings.enoughData && <DiaryBasis findings={findings} />}
    </>
  );
});
