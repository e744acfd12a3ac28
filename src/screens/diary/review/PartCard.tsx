import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { FieldLabel } from '../../../components/FieldLabel';
import { isAnswered } from '../../../domain/diary/dayAnswers';
import { clockText, minuteOfDay } from '../../../domain/diary/days';
import type { DiaryEntry } from '../../../domain/diary/entries';
import { timelineOf, type TimelineItem } from '../../../domain/diary/timeline';
import type { PartForm } from '../../../hooks/diary/useDayAnswers';
import { useVoice } from '../../../hooks/useVoice';
import { describeItem } from '../../../wording/diary/describeItem';
import { ClockChoice } from '../controls/ClockChoice';
import { PartHeading } from '../PartHeading';
import { BellyChoices } from './BellyChoices';
import { MealChoices } from './MealChoices';

function Logged({ entries }: { entries: readonly DiaryEntry[] }): ReactElement {
  const voice = useVoice();
  // A stool has to show here, or it would be entered again.
  const inBrief = (item: TimelineItem): string => {
    const { title, details } = describeItem(item, voice);
    return item.type === 'symptom' ? [title, ...details].join(' · ') : title;
  };
  return (
    <View className="gap-1">
      <FieldLabel text={voice.t('dayReview.logged')} />
      {timelineOf(entries).map((item) => (
        <View key={item.id} accessible className="flex-row gap-3">
          <AppText tone="hint" tabular>
            {clockText(minuteOfDay(item))}
          </AppText>
          <AppText tone="muted" numberOfLines={3} className="flex-1">
            {inBrief(item)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function PartCard(props: PartForm): ReactElement {
  const { t } = useVoice();
  const { questions, answers, problems, onAnswer } = props;
  const { part, logged, clocks } = questions;
  return (
    <Card flush role="group" aria-label={t(`diary.parts.${part}`)} className="gap-3 px-4 pb-3 pt-4">
      <PartHeading part={part} />
      {logged.length > 0 && <Logged entries={logged} />}
      <MealChoices {...props} />
      <BellyChoices {...props} />
      {isAnswered(answers) && (
        <ClockChoice readings={clocks} chosen={answers.clock} onChoose={(clock) => onAnswer({ clock })} />
      )}
      {problems.includes('future') && <FieldError message={t('diary.problems.future')} />}
    </Card>
  );
}
