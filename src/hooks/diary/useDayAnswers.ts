import { useState } from 'react';
import { contextOfReview, saveDayAnswers, type DayReview } from '../../actions/diary/dayReview';
import {
  blankAnswers,
  hasAnswers,
  problemsOf,
  type DayAnswers,
  type PartAnswers,
  type PartProblem,
} from '../../domain/diary/dayAnswers';
import type { NoteTag } from '../../domain/diary/entries';
import { toggledTag } from '../../domain/diary/tags';
import { useAppNavigation } from '../useAppNavigation';
import { useUnsavedGuard } from '../useUnsavedGuard';

interface DayForm {
  answers: DayAnswers;
  answer: (partIndex: number, changes: Partial<PartAnswers>) => void;
  toggleTag: (tag: NoteTag) => void;
  /** For each part. An unmoved slider is no problem until the user tries to save. */
  problems: PartProblem[][];
  /** Whether a save was tried that the problems still stand in the way of. */
  refused: boolean;
  save: () => Promise<void> | void;
}

export function useDayAnswers(review: DayReview): DayForm {
  const { questions } = review;
  const navigation = useAppNavigation();
  const [answers, setAnswers] = useState(() => blankAnswers(questions));
  const [wasTried, setWasTried] = useState(false);
  const allowLeaving = useUnsavedGuard(hasAnswers(answers));

  const context = contextOfReview(review);
  const problems = questions.parts.map((part, index) =>
    problemsOf(context, questions.day, part, answers.parts[index]!),
  );
  const hasProblems = problems.flat().length > 0;

  const saveAndLeave = async (): Promise<void> => {
    await saveDayAnswers(review, answers);
    allowLeaving();
    navigation.popTo('Tabs', { screen: 'Diary' });
  };

  return {
    answers,
    answer: (partIndex, changes) =>
      setAnswers(({ parts, tags }) => ({
        parts: parts.map((part, index) => (index === partIndex ? { ...part, ...changes } : part)),
        tags,
      })),
    toggleTag: (tag) => setAnswers(({ parts, tags }) => ({ parts, tags: toggledTag(tags, tag) })),
    problems: problems.map((each) => each.filter((problem) => wasTried || problem !== 'sliderUnmoved')),
    refused: wasTried && hasProblems,
    save: () => (hasProblems ? setWasTried(true) : saveAndLeave()),
  };
}
