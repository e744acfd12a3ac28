import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { logFeelingFine } from '../../../actions/diary/changeDiary';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Segments } from '../../../components/Segments';
import { clockText, minuteOfDay } from '../../../domain/diary/days';
import type { FollowUpTime } from '../../../domain/diary/followUp';
import { useFollowUp } from '../../../hooks/diary/useFollowUp';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useVoice } from '../../../hooks/useVoice';

/** Asks how it went after last night's meal, while no symptom entry has followed it. */
export function FollowUpCard(): ReactElement | null {
  const { t } = useTranslation();
  const voice = useVoice();
  const navigation = useAppNavigation();
  const followUp = useFollowUp();
  const [picked, setPicked] = useState<FollowUpTime['name'] | null>(null);
  if (!followUp) return null;

  const { meals, times, dismiss } = followUp;
  // The question is about the night, so "now" is the default only when nothing earlier is on offer.
  const chosen =
    times.find(({ name }) => name === picked) ??
    times.filter(({ name }) => name !== 'now').at(-1) ??
    times[0]!;

  return (
    <View className="mb-2 gap-2 rounded-entry border border-outline/40 p-3">
      <View className="flex-row items-start">
        <View className="flex-1 gap-0.5 pl-1 pt-1">
          <AppText variant="strong">{t('diary.followUp.title')}</AppText>
          <AppText tone="muted">
            {t('diary.followUp.meal', {
              names: voice.list(meals.map(({ mealName }) => mealName)),
              time: clockText(minuteOfDay(meals[0]!)),
            })}
          </AppText>
        </View>
        <IconButton
          icon="close"
          label={t('diary.followUp.dismiss')}
          onPress={dismiss}
          className="-mr-3 -mt-2"
        />
      </View>
      <Segments
        label={t('diary.followUp.when')}
        options={times.map(({ name, moment }) => ({
          value: name,
          label: t(`diary.followUp.times.${name}`, { time: clockText(minuteOfDay(moment)) }),
        }))}
        value={chosen.name}
        onChange={setPicked}
      />
      <View className="flex-row gap-2">
        <Button
          variant="tonal"
          label={t('diary.followUp.fine')}
          onPress={() => logFeelingFine(chosen.moment)}
          className="shrink grow"
        />
        <Button
          variant="tonal"
          label={t('diary.followUp.symptoms')}
          onPress={() => navigation.navigate('Entry', { type: 'symptom', moment: chosen.moment })}
          className="shrink grow"
        />
      </View>
    </View>
  );
}
