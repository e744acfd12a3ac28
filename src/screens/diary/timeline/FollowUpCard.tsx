import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { logFeelingFine } from '../../../actions/diary/changeDiary';
import { Button } from '../../../components/Button';
import { Segments } from '../../../components/Segments';
import { clockText, minuteOfDay } from '../../../domain/diary/days';
import type { FollowUp, FollowUpTime } from '../../../domain/diary/followUp';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useVoice } from '../../../hooks/useVoice';
import { PromptCard } from './PromptCard';

interface FollowUpCardProps {
  followUp: FollowUp;
  onDismiss: () => Promise<void>;
}

/** Asks how it went after last night's meal. */
export function FollowUpCard({ followUp: { meals, times }, onDismiss }: FollowUpCardProps): ReactElement {
  const { t } = useTranslation();
  const voice = useVoice();
  const navigation = useAppNavigation();
  const [picked, setPicked] = useState<FollowUpTime['name'] | null>(null);

  // The question is about the night, so "now" is the default only when nothing earlier is on offer.
  const chosen =
    times.find(({ name }) => name === picked) ??
    times.filter(({ name }) => name !== 'now').at(-1) ??
    times[0]!;

  return (
    <PromptCard
      title={t('diary.followUp.title')}
      text={t('diary.followUp.meal', {
        names: voice.list(meals.map(({ mealName }) => mealName)),
        time: clockText(minuteOfDay(meals[0]!)),
      })}
      onDismiss={onDismiss}
    >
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
    </PromptCard>
  );
}
