import { dayOf, type Day } from './days';
import { NOTE_TAGS, SYMPTOM_TAGS, type DiaryEntry, type NoteTag, type SymptomTag } from './entries';

/** The tags of the day's notes, each once. */
export function tagsOn(entries: readonly DiaryEntry[], day: Day): NoteTag[] {
  const tags = entries.flatMap((entry) => (entry.type === 'note' && dayOf(entry) === day ? entry.tags : []));
  return NOTE_TAGS.filter((tag) => tags.includes(tag));
}

export const stoolFormsOn = (entries: readonly DiaryEntry[], day: Day): number[] =>
  entries.flatMap((entry) =>
    entry.type === 'symptom' && dayOf(entry) === day ? (entry.stoolForm ?? []) : [],
  );

/** The tags of the day's symptom entries, each once. A stool that came after all overrules `no-stool`. */
export function symptomTagsOn(entries: readonly DiaryEntry[], day: Day): SymptomTag[] {
  const tags = entries.flatMap((entry) =>
    entry.type === 'symptom' && dayOf(entry) === day ? entry.symptomTags : [],
  );
  const hadStool = stoolFormsOn(entries, day).length > 0;
  return SYMPTOM_TAGS.filter((tag) => tags.includes(tag) && !(tag === 'no-stool' && hadStool));
}

/** Ticks or unticks one of `all`, and keeps their order. */
export const toggling =
  <Tag>(all: readonly Tag[]) =>
  (tags: readonly Tag[], tag: Tag): Tag[] =>
    all.filter((each) => tags.includes(each) !== (each === tag));

export const toggledTag = toggling(NOTE_TAGS);
export const toggledSymptomTag = toggling(SYMPTOM_TAGS);
