import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import type { Table, WordedSummary } from '../../domain/summary/wordedSummary';
import { DailyChart } from '../insights/DailyChart';
import { RemedySection } from '../insights/RemedySection';
import { PreviewGrid } from './PreviewGrid';
import { PreviewTable } from './PreviewTable';

const TABLES = ['patterns', 'peaks', 'tolerances'] as const;
const NOTES_AT_A_TIME = 15;

function Notes({ notes }: { notes: Table }): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(NOTES_AT_A_TIME);
  const left = notes.rows.length - shown;
  return (
    <>
      <PreviewTable {...notes} rows={notes.rows.slice(0, shown)} />
      {left > 0 && (
        <Button
          variant="tonal"
          label={t('summary.moreNotes', { left })}
          onPress={() => setShown(shown + NOTES_AT_A_TIME)}
        />
      )}
    </>
  );
}

const Tables = memo(function Tables({ summary }: { summary: WordedSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {TABLES.map((name) => (
        <PreviewTable key={name} {...summary[name]} />
      ))}
      {summary.notes && <Notes notes={summary.notes} />}
      <AppText tone="muted">{t('summary.endsWithDiary')}</AppText>
      {[summary.method, summary.disclaimer].map((text) => (
        <AppText key={text} variant="caption" tone="hint">
          {text}
        </AppText>
      ))}
    </>
  );
});

export const SummaryPreview = memo(function SummaryPreview({
  summary,
}: {
  summary: WordedSummary;
}): ReactElement {
  const { t } = useTranslation();
  // The tables start below the fold, and laying out all of the page at once would hold up a tap.
  const later = useDeferredValue<WordedSummary | null>(summary, null);
  return (
    <>
      <Section title={t('summary.preview')}>
        <Card>
          {summary.lead && <AppText variant="strong">{summary.lead}</AppText>}
          {summary.inShort.map((line) => (
            <AppText key={line}>{line}</AppText>
          ))}
          <AppText variant="caption" tone="muted">{`${summary.period}. ${summary.logged}`}</AppText>
        </Card>
      </Section>
      {summary.phases ? <PreviewTable {...summary.phases} /> : <PreviewGrid {...summary.parts} />}
      {summary.tests && <PreviewTable {...summary.tests} />}
      <RemedySection remedies={summary.remedies} />
      <Card>
        <DailyChart chart={summary.chart} />
      </Card>
      {later && <Tables summary={later} />}
    </>
  );
});
