import { useState } from 'react';
import type { FodmapGroup } from '../domain/fodmapGroups';
import type { Tolerance, ToleranceLevel } from '../domain/scoring/tolerances';
import { saveTolerance, useTolerances } from '../stores/tolerances';
import { reportFailedSave } from './useGuardedAction';

interface ToleranceChoice {
  choose: (group: FodmapGroup, level: ToleranceLevel) => void;
  /** Takes back the last choice, date and all. Null when there is none. */
  undo: (() => void) | null;
}

export function useToleranceChoice(): ToleranceChoice {
  const [replaced, setReplaced] = useState<
    readonly { group: FodmapGroup; tolerance: Tolerance | undefined }[]
  >([]);
  const last = replaced.at(-1);

  const choose = (group: FodmapGroup, level: ToleranceLevel): void => {
    const { chosen, levels } = useTolerances.getState();
    if (levels[group] === level) return;
    setReplaced([...replaced, { group, tolerance: chosen.find((each) => each.group === group) }]);
    saveTolerance(group, { group, level, updatedAt: Date.now() }).catch(reportFailedSave);
  };

  const undo = (): void => {
    setReplaced(replaced.slice(0, -1));
    if (last) saveTolerance(last.group, last.tolerance).catch(reportFailedSave);
  };

  return { choose, undo: last ? undo : null };
}
