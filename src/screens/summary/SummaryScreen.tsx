import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import type { DayRange } from '../../domain/summary/dayRange';
import { useFirstRange } from '../../hooks/summary/useFirstRange';
import { useSummary } from '../../hooks/summary/useSummary';
import { useCurrentDay } from '../../hooks/useClock';
import { saveSettings, useSettings } from '../../stores/settings';
import { RangeChoice } from './RangeChoice';
import { SummaryPreview } from './SummaryPreview';

function SummaryForm({ firstRange }: { firstRange: DayRange }): ReactElement {
  const { t } = useTranslation();
  const today = useCurrentDay();
  const [range, setRange] = useState(firstRange);
  const [withNotes, setWithNotes] = useState(() => !useSettings.getState().summaryOmitsNotes);
  const toggleNotes = (): Promise<void> => {
    // Notes can be left out on a full disk too.
    setWithNotes(!withNotes);
    return saveSettings({ summaryOmitsNotes: withNotes });
  };
  const { query, share } = useSummary(range, withNotes);

  return (
    <Screen
      title={t('profile.summary')}
      footer={
        <Button icon="ios-share" label={t('summary.share')} disabled={!share} onPress={() => share?.()} />
      }
    >
      <RangeChoice range={range} today={today} onChange={setRange} />
      <ChoiceRow
        role="checkbox"
        title={t('summary.includeNotes')}
        detail={t(withNotes ? 'summary.notesIncluded' : 'summary.notesLeftOut')}
        checked={withNotes}
        onPress={toggleNotes}
      />
      <Loaded query={query}>
        {(summary) =>
          summary ? (
            <SummaryPreview summary={summary} />
          ) : (
            <EmptyState icon="event-note" title={t('summary.empty.title')} text={t('summary.empty.text')} />
          )
        }
      </Loaded>
    </Screen>
  );
}

export function SummaryScreen(): ReactElement {
  const { t } = useTranslation();
  const [openedOn] = useState(useCurrentDay());
  const firstRange = useFirstRange(openedOn);
  if (firstRange.data) return <SummaryForm firstRange={firstRange.data} />;
  return (
    <Screen title={t('profile.summary')}>
      <Loaded query={firstRange}>{() => null}</Loaded>
    </Screen>
  );
}
