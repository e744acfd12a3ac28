import type { Day } from '../../domain/diary/days';
import { wordDay } from '../../wording/diary/dayName';
import { useCurrentDay } from '../useClock';
import { useVoice } from '../useVoice';

export function useDayName(): (day: Day, pattern: string) => string {
  const voice = useVoice();
  const today = useCurrentDay();
  return (day, pattern) => wordDay(day, today, pattern, voice);
}
