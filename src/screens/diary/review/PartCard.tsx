import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FieldLabel } from '../../../components/FieldLabel';
import { clockText, minuteOfDay } from '../../../domain/diary/days';
import type { DiaryEntry } from '../../../domain/diary/entries';
import { timelineOf } from '../../../domain/diary/timeline';
import { useVoice } from '../../../hooks/useVoice';
import { describeItem } from '../../../wording/diary/describeItem';
import { PartHeading } from '../PartHeading';
import { BellyChoices } from './BellyChoices';
import { MealChoices } from './MealChoices';
import type { PartProps } from './partProps';

function Logged({ entries }: { entries: readonly DiaryEntry[] }): ReactElement {
  const voice = useVoice();
  return (
    <View className="gap-1">
      <FieldLabel text={voice.t('dayReview.logged')} />
      {timelineOf(entries).map((item) => (
        <View key={item.id} accessible className="flex-row gap-3">
          <AppText tone="hint" tabular>
            {clockText(minuteOfDay(item))}
          </AppText>
          <AppText tone="muted" numberOfLines={2} className="flex-1">
            {describeItem(item, voice).title}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function PartCard(props: PartProps): ReactElement {
  const { t } = useVoice();
  const { part, logged } = props.questions;
  return (
    <Card flush role="group" aria-label={t(`diary.parts.${part}`)} className="gap-3 px-4 pb-3 pt-4">
      <PartHeading part={part} />
      {logged.length > 0 && <Logged entries={logged} />}
      <MealChoices {...props} />
      <BellyChoices {...props} />
    </Card>
  );
}
