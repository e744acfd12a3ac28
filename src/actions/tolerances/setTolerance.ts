import type { ToleranceLevel } from '../../domain/scoring/tolerances';
import { changeBack, changeTo } from '../../domain/tolerances/changes';
import type { ToleranceSubject } from '../../domain/tolerances/subjects';
import { saveToleranceChange, useTolerances } from '../../stores/tolerances';

export type UndoTolerance = () => Promise<void>;

/** Sets a group, a food, a family or all groups. Unknown lets a food follow its groups again. */
export async function setTolerance(subject: ToleranceSubject, level: ToleranceLevel): Promise<UndoTolerance> {
  const back = changeBack(subject, useTolerances.getState().chosen);
  await saveToleranceChange(changeTo(subject, level, Date.now()));
  return () => saveToleranceChange(back);
}
