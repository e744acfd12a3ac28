import type { ReactElement } from 'react';
import { logTag, removeTag } from '../../../actions/diary/changeDiary';
import { momentToAddOn } from '../../../actions/diary/dayContext';
import type { NoteTag } from '../../../domain/diary/entries';
import { tagsOn } from '../../../domain/diary/tags';
import { useEntriesAround } from '../../../hooks/diary/useEntriesAround';
import { TagChips } from '../controls/TagChips';
import type { Adding } from './adding';

/** A tap puts a tag on the day, or takes it off. Medication is logged by name instead. */
export function DayTags({ day, pinnedDay, onClose }: Adding): ReactElement {
  const tags: NoteTag[] = tagsOn(useEntriesAround(day) ?? [], day).filter((tag) => tag !== 'medication');
  const toggle = async (tag: NoteTag): Promise<void> => {
    await (tags.includes(tag) ? removeTag(tag, day) : logTag(tag, await momentToAddOn(pinnedDay)));
    onClose();
  };
  return <TagChips brief chosen={tags} without={['medication']} onToggle={toggle} />;
}
