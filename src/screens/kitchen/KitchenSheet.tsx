import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { answerKitchen } from '../../actions/diary/answerKitchen';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ClockPicker } from '../../components/clock/ClockPicker';
import { FieldLabel } from '../../components/FieldLabel';
import { Segments } from '../../components/Segments';
import { Sheet } from '../../components/Sheet';
import type { Day } from '../../domain/diary/days';
import type { KitchenAnswer } from '../../domain/diary/kitchen';
import { useDayName } from '../../hooks/diary/useDayName';
import { useCurrentDay } from '../../hooks/useClock';
import { useVoice } from '../../hooks/useVoice';
import { useSettings } from '../../stores/settings';

interface KitchenSheetProps {
  /** The answer that it opens with. */
  cooksWithOnion: boolean;
  onClose: () => void;
}

export function KitchenSheet({ cooksWithOnion: opening, onClose }: KitchenSheetProps): ReactElement {
  const { t } = useVoice();
  const dayName = useDayName();
  const today = useCurrentDay();
  const last = useSettings(({ kitchen }) => kitchen?.at(-1));

  // A first answer is offered for the whole diary, and a change from today.
  const proposal = (cooksWithOnion: boolean): KitchenAnswer =>
    last?.cooksWithOnion === cooksWithOnion ? last : { cooksWithOnion, since: last ? today : null };
  const [answer, setAnswer] = useState(() => proposal(opening));
  const setSince = (since: Day | null): void => setAnswer({ ...answer, since });

  return (
    <Sheet title={t('kitchen.question')} onClose={onClose}>
      <View className="gap-1.5">
        <Segments
          label={t('kitchen.question')}
          options={(['yes', 'no'] as const).map((value) => ({ value, label: t(`kitchen.${value}`) }))}
          value={answer.cooksWithOnion ? 'yes' : 'no'}
          onChange={(value) => setAnswer(proposal(value === 'yes'))}
        />
        <AppText tone="muted">{t(answer.cooksWithOnion ? 'kitchen.yesMeans' : 'kitchen.noMeans')}</AppText>
      </View>
      <View className="gap-1.5">
        <FieldLabel text={t('kitchen.since')} />
        <Segments
          label={t('kitchen.since')}
          options={(['always', 'fromDate'] as const).map((value) => ({
            value,
            label: t(`kitchen.${value}`),
          }))}
          value={answer.since === null ? 'always' : 'fromDate'}
          onChange={(value) => setSince(value === 'always' ? null : (answer.since ?? today))}
        />
        {answer.since !== null && (
          <ClockPicker
            mode="day"
            label={t('kitchen.date')}
            value={answer.since}
            text={dayName(answer.since, 'EEE d MMM')}
            lastDay={today}
            onChange={setSince}
          />
        )}
      </View>
      <Button label={t('common.save')} onPress={() => answerKitchen(answer).then(onClose)} />
    </Sheet>
  );
}
