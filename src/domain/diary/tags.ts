import { dayOf, type Day } from './days';
import { NOTE_TAGS, type DiaryEntry, type NoteTag } from './entries';

/** The tags of the day's notes, each once. */
export function tagsOn(entries: readonly DiaryEntry[], day: Day): NoteTag[] {
  const tags = entries.flatMap((entry) => (entry.type === 'note' && dayOf(entry) === day ? entry.tags : []));
  return NOTE_TAGS.filter((tag) => tags.includes(tag));
}

export const toggledTag = (tags: readonly NoteTag[], tag: NoteTag): NoteTag[] =>
  NOTE_TAGS.filter((each) => tags.includes(each) !== (each === tag));
