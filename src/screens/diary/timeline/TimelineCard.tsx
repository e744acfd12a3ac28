import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { removeEntry } from '../../../actions/diary/changeDiary';
import { AppText } from '../../../components/AppText';
import { DeletableCard } from '../../../components/DeletableCard';
import { Icon } from '../../../components/Icon';
import { IconDisc } from '../../../components/IconDisc';
import { Tag } from '../../../components/Tag';
import { Tappable } from '../../../components/Tappable';
import { clockText, minuteOfDay, offsetText } from '../../../domain/diary/days';
import { entriesOf, type TimelineItem } from '../../../domain/diary/timeline';
import { useHasLargeText } from '../../../hooks/screenRoom';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useVoice } from '../../../hooks/useVoice';
import { describeItem } from '../../../wording/diary/describeItem';
import { iconOf, toneOf } from '../entryLooks';

interface TimelineCardProps {
  item: TimelineItem;
  isOnDeviceClock: boolean;
}

/** A save groups the day's meals anew, but the entries that it left alone are the same objects. */
function isUnchanged(a: TimelineCardProps, b: TimelineCardProps): boolean {
  const [before, after] = [entriesOf(a.item), entriesOf(b.item)];
  return (
    a.isOnDeviceClock === b.isOnDeviceClock &&
    before.length === after.length &&
    before.every((entry, index) => entry === after[index])
  );
}

export const TimelineCard = memo(function TimelineCard({
  item,
  isOnDeviceClock,
}: TimelineCardProps): ReactElement {
  const voice = useVoice();
  const { t } = voice;
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const { title, details, tags, figure, note } = describeItem(item, voice);
  const [entry] = entriesOf(item);
  const isMeal = item.type === 'meal';
  const tone = toneOf(entry);
  const time = clockText(minuteOfDay(entry));
  const offset = isOnDeviceClock ? null : offsetText(entry);
  const spoken = [
    time,
    offset,
    title,
    figure && t('diary.row.outOf', figure),
    ...details,
    ...tags.map((tag) => tag.spoken),
    note,
  ];

  return (
    <DeletableCard
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Entry', { entryId: entry.id })}
      onDelete={() => removeEntry(entry.id)}
      corner={
        isMeal && (
          <Tappable
            label={t('diary.meal.again', { name: title })}
            onPress={() => navigation.navigate('Entry', { repeatOf: entry.id })}
            className="items-center justify-center rounded-full"
          >
            <Icon name="replay" />
          </Tappable>
        )
      }
    >
      {!hasLargeText && (
        <View className="self-start">
          <IconDisc name={iconOf(item)} tone={tone} />
        </View>
      )}
      <View className={`flex-1 gap-0.5 ${isMeal ? 'min-h-14 pr-9' : ''}`}>
        <View
          className={`items-baseline gap-x-3 ${isMeal ? '-mr-9' : ''} ${hasLargeText ? 'flex-col-reverse' : 'flex-row'}`}
        >
          <AppText variant="title" className="min-w-0 max-w-full shrink grow">
            {title}
            {figure && (
              <AppText variant="title" tone={tone} tabular>{`  ${figure.value}/${figure.most}`}</AppText>
            )}
          </AppText>
          <AppText tone="muted" tabular className="shrink-0">
            {time}
            {offset ? <AppText variant="caption" tone="hint">{` ${offset}`}</AppText> : null}
          </AppText>
        </View>
        {details.map((detail, index) => (
          <AppText key={index} tone="muted">
            {detail}
          </AppText>
        ))}
        {tags.length > 0 && (
          <View className="flex-row flex-wrap gap-1 pt-1">
            {tags.map((tag, index) => (
              <Tag key={index} label={tag.label} outlined={tag.isGuess} />
            ))}
          </View>
        )}
        {note ? (
          <AppText tone="muted" numberOfLines={3}>
            {note}
          </AppText>
        ) : null}
      </View>
    </DeletableCard>
  );
}, isUnchanged);
