import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayReview } from '../../../actions/diary/dayReview';
import { AppText } from '../../../components/AppText';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { hasAnswers } from '../../../domain/diary/dayAnswers';
import { dateOfDay, type Day } from '../../../domain/diary/days';
import { useDayAnswers } from '../../../hooks/diary/useDayAnswers';
import { useDayReview } from '../../../hooks/diary/useDayReview';
import { useVoice } from '../../../hooks/useVoice';
import { capitalised } from '../../../i18n/formats';
import { holdMessage } from '../../../stores/overlays';
import { SaveFooter } from '../controls/SaveFooter';
import { PartCard } from './PartCard';
import { WholeDayCard } from './WholeDayCard';

function DayForm({ review }: { review: DayReview }): ReactElement {
  const { t, date } = useVoice();
  const { day } = review.questions;
  const form = useDayAnswers(review);
  const { answers, parts, refused, save } = form;

  return (
    <Screen
      title={t('dayReview.title')}
      footer={<SaveFooter refused={refused} disabled={!hasAnswers(answers)} onSave={save} />}
    >
      <AppText tone="muted">
        {t('dayReview.intro', { date: capitalised(date(dateOfDay(day), 'EEEE d MMMM')) })}
      </AppText>
      {parts.map((part) => (
        <PartCard key={part.questions.part} {...part} />
      ))}
      <WholeDayCard questions={review.questions} form={form} />
    </Screen>
  );
}

/** A whole day on one screen. Without `day`, the one that is ending or has just ended. */
export function DayReviewScreen({ route: { params } }: StaticScreenProps<{ day?: Day }>): ReactElement {
  const { t } = useTranslation();
  const review = useDayReview(params.day);

  // An undo that is still on offer could change what shows as logged.
  useEffect(holdMessage, []);

  if (review.data) return <DayForm key={review.dataUpdatedAt} review={review.data} />;
  return (
    <Screen title={t('dayReview.title')}>
      <Loaded query={review}>{() => null}</Loaded>
    </Screen>
  );
}
