import { useState } from 'react';
import { reportFailedSave } from '../../actions/feedback';
import { setTolerance, type UndoTolerance } from '../../actions/tolerances/setTolerance';
import type { ToleranceLevel, ToleranceLevels } from '../../domain/scoring/tolerances';
import { levelOf, type ToleranceSubject } from '../../domain/tolerances/subjects';
import { useTolerances } from '../../stores/tolerances';

interface Choice {
  subject: ToleranceSubject;
  levelsBefore: ToleranceLevels;
  undo: UndoTolerance;
}

interface ToleranceChoice {
  choose: (subject: ToleranceSubject, level: ToleranceLevel) => void;
  /** The last choice that stands. Undoing it brings up the one before. */
  last: (Omit<Choice, 'undo'> & { undo: () => void }) | undefined;
}

export function useToleranceChoice(): ToleranceChoice {
  const [choices, setChoices] = useState<readonly Choice[]>([]);
  const last = choices.at(-1);
  const remember = (choice: Choice): void => setChoices((all) => [...all, choice]);

  const choose = (subject: ToleranceSubject, level: ToleranceLevel): void => {
    const levelsBefore = useTolerances.getState().levels;
    if (levelOf(subject, levelsBefore) === level) return;
    setTolerance(subject, level).then((undo) => remember({ subject, levelsBefore, undo }), reportFailedSave);
  };

  const takeBack = (choice: Choice): void => {
    setChoices((all) => all.filter((each) => each !== choice));
    choice.undo().catch(() => {
      remember(choice);
      reportFailedSave();
    });
  };

  return { choose, last: last && { ...last, undo: () => takeBack(last) } };
}
