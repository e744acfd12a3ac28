import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { removeEntry } from '../../../actions/diary/changeDiary';
import { AppText } from '../../../components/AppText';
import { DeletableCard } from '../../../components/DeletableCard';
import { IconDisc } from '../../../components/IconDisc';
import { Tag } from '../../../components/Tag';
import { isOn } from '../../../domain/diary/clocks';
import { clockText, minuteOfDay, offsetText } from '../../../domain/diary/days';
import { type DiaryEntry, symptomTotal } from '../../../domain/diary/entries';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { deviceClock } from '../../../i18n/deviceClock';
import { describeEntry } from '../../../wording/diary/describeEntry';
import { ENTRY_LOOKS, FINE_ICON } from '../entryLooks';

export function EntryRow({ entry }: { entry: DiaryEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { title, details, tags, figure } = describeEntry(t, entry);
  const { icon, tone } = ENTRY_LOOKS[entry.type];
  const isFine = entry.type === 'symptom' && symptomTotal(entry) === 0;
  const time = clockText(minuteOfDay(entry));
  const offset = isOn(deviceClock, entry) ? null : offsetText(entry);
  const spoken = [
    time,
    offset,
    title,
    figure && t('diary.row.outOf', figure),
    ...details,
    ...tags,
    entry.text,
  ];

  return (
    <DeletableCard
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Entry', { entryId: entry.id })}
      onDelete={() => removeEntry(entry.id)}
    >
      <View className="self-start">
        <IconDisc name={isFine ? FINE_ICON : icon} tone={tone} />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-3">
          <AppText variant="title" className="min-w-0 flex-1">
            {title}
            {figure && (
              <AppText variant="title" tone={tone} tabular>{`  ${figure.value}/${figure.most}`}</AppText>
            )}
          </AppText>
          <AppText tone="muted" tabular>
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
              <Tag key={index} label={tag} />
            ))}
          </View>
        )}
        {entry.text ? (
          <AppText tone="muted" numberOfLines={3}>
            {entry.text}
          </AppText>
        ) : null}
      </View>
    </DeletableCard>
  );
}
