import type { IconName } from '../../components/Icon';
import type { EntryType } from '../../domain/diary/entries';
import type { ColorName } from '../../theme/tokens';

export const ENTRY_LOOKS: Record<EntryType, { icon: IconName; tone: ColorName }> = {
  meal: { icon: 'restaurant', tone: 'ink' },
  symptom: { icon: 'waves', tone: 'symptom' },
  stress: { icon: 'bolt', tone: 'stress' },
  note: { icon: 'notes', tone: 'muted' },
};

export const FINE_ICON: IconName = 'sentiment-satisfied-alt';
