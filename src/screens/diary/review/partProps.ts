import type { PartAnswers, PartProblem } from '../../../domain/diary/dayAnswers';
import type { PartQuestions } from '../../../domain/diary/dayQuestions';

export interface PartProps {
  questions: PartQuestions;
  answers: PartAnswers;
  problems: readonly PartProblem[];
  onAnswer: (changes: Partial<PartAnswers>) => void;
}
