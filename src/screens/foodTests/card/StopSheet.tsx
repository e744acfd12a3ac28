import type { ReactElement } from 'react';
import { shiftTest } from '../../../actions/foodTests/changeFoodTest';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { dayOf } from '../../../domain/diary/days';
import { freshStart } from '../../../domain/foodTests/interruptions';
import type { Standing } from '../../../domain/foodTests/standing';
import { useEndTest } from '../../../hooks/foodTests/useEndTest';
import { useVoice } from '../../../hooks/useVoice';
import { wordTestTitle } from '../../../wording/foodTests/wordResult';
import { wordFirstPortion } from '../../../wording/foodTests/wordTest';

export function StopSheet({ standing, onClose }: { standing: Standing; onClose: () => void }): ReactElement {
  const voice = useVoice();
  const { t } = voice;
  const end = useEndTest(standing, 'symptoms');
  const hasEaten = standing.portions.length > 0;
  const today = dayOf(standing.now);
  const firstDay = Math.max(today, freshStart(standing));
  const firstPortion = wordFirstPortion(firstDay, today, voice);
  const closing = (choice: () => Promise<void>) => (): Promise<void> => {
    onClose();
    return choice();
  };

  return (
    <Sheet title={wordTestTitle(standing.test, voice)} onClose={onClose}>
      <AppText tone="muted">{t('foodTests.choices.nothingLost')}</AppText>
      <RowGroup>
        {hasEaten && (
          <ListRow
            icon="flag"
            title={t('foodTests.choices.stopForSymptoms')}
            detail={t('foodTests.choices.stopForSymptomsHint')}
            onPress={closing(() => end('symptoms'))}
          />
        )}
        <ListRow
          icon="close"
          title={t(hasEaten ? 'foodTests.choices.stopOtherwise' : 'foodTests.choices.stopTest')}
          onPress={closing(() => end('stopped'))}
        />
        <ListRow
          icon="replay"
          title={t('foodTests.choices.restart')}
          detail={firstPortion}
          onPress={closing(() => shiftTest(firstDay, firstPortion))}
        />
      </RowGroup>
    </Sheet>
  );
}
