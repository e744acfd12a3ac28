export const BREATHING_PATTERNS = ['calm', 'box', 'fourSevenEight'] as const;
export const BREATHING_MINUTES = [1, 3, 5] as const;

export type BreathingPattern = (typeof BREATHING_PATTERNS)[number];

export interface Phase {
  action: 'in' | 'hold' | 'out';
  seconds: number;
  /** Whether the lungs are full when the phase ends. */
  full: boolean;
}

const inhale = (seconds: number): Phase => ({ action: 'in', seconds, full: true });
const exhale = (seconds: number): Phase => ({ action: 'out', seconds, full: false });
const hold = (seconds: number, full: boolean): Phase => ({ action: 'hold', seconds, full });

const PHASES: Record<BreathingPattern, readonly [Phase, ...Phase[]]> = {
  calm: [inhale(4), exhale(6)],
  box: [inhale(4), hold(4, true), exhale(4), hold(4, false)],
  fourSevenEight: [inhale(4), hold(7, true), exhale(8)],
};

export interface Exercise {
  pattern: BreathingPattern;
  minutes: number;
}

const breathSeconds = (pattern: BreathingPattern): number =>
  PHASES[pattern].reduce((sum, { seconds }) => sum + seconds, 0);

/** The nearest number of whole breaths, so that an exercise never ends with the breath held. */
export function exerciseSeconds({ pattern, minutes }: Exercise): number {
  const breath = breathSeconds(pattern);
  return Math.round((minutes * 60) / breath) * breath;
}

/** Where an exercise goes on after a pause: nobody resumes halfway through a breath. */
export function startOfBreath(pattern: BreathingPattern, second: number): number {
  return second - (second % breathSeconds(pattern));
}

export function phaseAt(pattern: BreathingPattern, second: number): { phase: Phase; secondsLeft: number } {
  let end = startOfBreath(pattern, second);
  const phase = PHASES[pattern].find(({ seconds }) => (end += seconds) > second) ?? PHASES[pattern][0];
  return { phase, secondsLeft: end - second };
}
