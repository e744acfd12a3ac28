import { memo, type ReactElement } from 'react';
import { Loaded } from '../../components/Loaded';
import { RowGroup } from '../../components/RowGroup';
import type { Course } from '../../domain/insights/course';
import { hasValues } from '../../domain/insights/dailySeries';
import { MIN_LOGGED_DAYS, type DiaryFindings } from '../../domain/patterns/findings';
import {
  useCourse,
  useFindings,
  type DiarySource,
  type FindingsProps,
} from '../../hooks/insights/useInsights';
import { FoodTestsRow } from '../foodTests/FoodTestsRow';
import { LeadFindings } from './LeadFindings';
import { NeedMoreData } from './NeedMoreData';
import { OtherLinks } from './OtherLinks';
import { ProgressSection } from './ProgressSection';
import { OwnRemedySection } from './RemedySection';
import { SummaryLink } from './SummaryLink';
import { WhatNow } from './WhatNow';

const Findings = memo(function Findings({ findings, source }: FindingsProps): ReactElement {
  if (!findings.enoughData) {
    return (
      <>
        <OwnRemedySection />
        <RowGroup>
          <FoodTestsRow />
          <SummaryLink />
        </RowGroup>
      </>
    );
  }
  return (
    <>
      <LeadFindings findings={findings} source={source} />
      {source === 'own' && <OwnRemedySection />}
      {source === 'own' && <WhatNow findings={findings} />}
      <OtherLinks findings={findings} source={source} />
    </>
  );
});

/** The chart doesn't wait for the findings, unless they may put a call for more data above it. */
function showsProgress({ days }: Course, findings: DiaryFindings | undefined): boolean {
  if (findings) return findings.enoughData || hasValues(days);
  return days.filter(({ symptoms }) => symptoms !== null).length >= MIN_LOGGED_DAYS;
}

function CourseAndFindings({ course, source }: { course: Course; source: DiarySource }): ReactElement {
  const query = useFindings(source);
  return (
    <>
      {query.data?.enoughData === false && <NeedMoreData loggedDays={query.data.loggedDays} />}
      {showsProgress(course, query.data) && <ProgressSection {...course} />}
      <Loaded query={query}>{(findings) => <Findings findings={findings} source={source} />}</Loaded>
    </>
  );
}

/** The same for the user's diary and the example, which only has nothing to act on. */
export function InsightsBody({ source }: { source: DiarySource }): ReactElement {
  return (
    <Loaded query={useCourse(source)}>
      {(course) => <CourseAndFindings course={course} source={source} />}
    </Loaded>
  );
}
