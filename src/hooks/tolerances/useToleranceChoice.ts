import { useState } from 'react';
import { reportFailedSave } from '../../actions/feedback';
import type { FodmapGroup } from '../../domain/fodmapGroups';
import type { Tolerance, ToleranceLevel } from '../../domain/scoring/tolerances';
import { saveTolerance, useTolerances } from '../../stores/tolerances';

interface ToleranceChoice {
  choose: (group: FodmapGroup, level: ToleranceLevel) => void;
  /** Takes back the last choice, date and all. Null when there is none. */
  undo: (() => void) | null;
}

interface Replaced {
  group: FodmapGroup;
  tolerance: Tolerance | undefined;
}

export function useToleranceChoice(): ToleranceChoice {
  const [replaced, setReplaced] = useState<readonly Replaced[]>([]);
  const last = replaced.at(-1);
  const remember = (before: Replaced): void => setReplaced((all) => [...all, before]);
  const forget = (before: Replaced): void => setReplaced((all) => all.filter((each) => each !== before));

  const choose = (group: FodmapGroup, level: ToleranceLevel): void => {
    const { chosen, levels } = useTolerances.getState();
    if (levels[group] === level) return;
    const before = { group, tolerance: chosen.find((each) => each.group === group) };
    remember(before);
    saveTolerance(group, { group, level, updatedAt: Date.now() }).catch(() => {
      forget(before);
      reportFailedSave();
    });
  };

  const undo = (before: Replaced): void => {
    forget(before);
    saveTolerance(before.group, before.tolerance).catch(() => {
      remember(before);
      reportFailedSave();
    });
  };

  return { choose, undo: last ? () => undo(last) : null };
}
