import type { TFunction } from 'i18next';
import type { NoteEntry } from '../../domain/diary/entries';

/** A remedy's name takes the place of "Medication". */
export const wordNoteTags = ({ tags, remedy }: Pick<NoteEntry, 'tags' | 'remedy'>, t: TFunction): string[] =>
  tags.map((tag) => (tag === 'medication' && remedy) || t(`diary.tags.${tag}`));
