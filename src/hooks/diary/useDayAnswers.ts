import { useState } from 'react';
import { contextOf } from '../../actions/diary/dayContext';
import { saveDayAnswers, type DayReview } from '../../actions/diary/dayReview';
import {
  answeredParts,
  blankAnswers,
  checkInOf,
  hasAnswers,
  problemsOf,
  typedRemedyOf,
  type AnsweredPart,
  type DayAnswers,
  type PartAnswers,
  type PartProblem,
} from '../../domain/diary/dayAnswers';
import { MAX_REMEDY_NAME_LENGTH, type Moment } from '../../domain/diary/entries';
import { useAppNavigation } from '../useAppNavigation';
import { useUnsavedGuard } from '../useUnsavedGuard';

export interface PartForm extends AnsweredPart {
  checkIn: Moment;
  /** An unmoved slider is no problem until the user tries to save. */
  problems: readonly PartProblem[];
  onAnswer: (changes: Partial<PartAnswers>) => void;
}

export interface DayForm {
  answers: DayAnswers;
  parts: PartForm[];
  onAnswer: (changes: Partial<Omit<DayAnswers, 'parts'>>) => void;
  isRemedyTooLong: boolean;
  /** Whether a save was tried that the problems still stand in the way of. */
  refused: boolean;
  save: () => Promise<void> | void;
}

export function useDayAnswers({ questions, entries }: DayReview): DayForm {
  const navigation = useAppNavigation();
  const [answers, setAnswers] = useState(() => blankAnswers(questions));
  const [wasTried, setWasTried] = useState(false);
  const allowLeaving = useUnsavedGuard(hasAnswers(answers));

  const context = contextOf(entries);
  const parts = answeredParts(questions, answers);
  const problems = parts.map((part) => problemsOf(context, part));
  const isRemedyTooLong = typedRemedyOf(answers).length > MAX_REMEDY_NAME_LENGTH;
  const hasProblems = isRemedyTooLong || problems.flat().length > 0;

  const saveAndLeave = async (): Promise<void> => {
    await saveDayAnswers(questions, answers);
    allowLeaving();
    navigation.popTo('Tabs', { screen: 'Diary' });
  };

  return {
    answers,
    parts: parts.map((part, index) => ({
      ...part,
      checkIn: checkInOf(part, context.deviceClock),
      problems: problems[index]!.filter((problem) => wasTried || problem !== 'sliderUnmoved'),
      onAnswer: (changes) =>
        setAnswers((given) => ({
          ...given,
          parts: given.parts.map((each, at) => (at === index ? { ...each, ...changes } : each)),
        })),
    })),
    onAnswer: (changes) => setAnswers((given) => ({ ...given, ...changes })),
    isRemedyTooLong,
    refused: wasTried && hasProblems,
    save: () => (hasProblems ? setWasTried(true) : saveAndLeave()),
  };
}
