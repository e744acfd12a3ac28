import { useState, type ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { dateOfDay } from '../../domain/diary/days';
import type { KitchenAnswer } from '../../domain/diary/kitchen';
import { useVoice } from '../../hooks/useVoice';
import { useSettings } from '../../stores/settings';
import type { Voice } from '../../wording/voice';
import { KitchenSheet } from './KitchenSheet';

function wordAnswer({ cooksWithOnion, since }: KitchenAnswer, { t, date }: Voice): string {
  const state = t(cooksWithOnion ? 'kitchen.with' : 'kitchen.without');
  return since === null
    ? state
    : t('kitchen.stateSince', { state, date: date(dateOfDay(since), 'd MMM yyyy') });
}

export function KitchenRow(): ReactElement {
  const voice = useVoice();
  const answer = useSettings(({ kitchen }) => kitchen?.at(-1));
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="soup-kitchen"
        title={voice.t('kitchen.title')}
        detail={answer ? wordAnswer(answer, voice) : voice.t('kitchen.unanswered')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <KitchenSheet cooksWithOnion={answer?.cooksWithOnion ?? true} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
