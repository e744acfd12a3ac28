import type { PatternSubject } from '../../domain/patterns/subjects';
import { useAppNavigation } from '../useAppNavigation';
import type { DiarySource } from './useInsights';

export function useOpenEvidence(source: DiarySource): (subject: PatternSubject) => void {
  const { navigate } = useAppNavigation();
  // A whole pattern may be passed, and its meals must stay out of the route.
  return ({ kind, key }) => navigate('Evidence', { source, subject: { kind, key } as PatternSubject });
}
