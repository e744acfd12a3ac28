import { type Constituent, FRUCTAN_CONSTITUENTS } from '../domain/meals/contents';
import { findPatterns } from '../domain/patterns/findPatterns';
import type { MenuItem } from '../domain/patterns/simulation/simulateDiary';
import type { PatternSubject } from '../domain/patterns/findings';
import { simulatedDiary, type World } from './simulatedPeople';

export interface Calibration {
  /** The share of diaries without a trigger in which anything stands out. */
  falseAlarms: number;
  /** The share of true triggers that stand out, themselves or as their group. */
  found: number;
  /** The share of true triggers in what stands out. Dishes that hold a trigger count for neither side. */
  right: number;
}

function blamedBy(subject: PatternSubject, menu: readonly MenuItem[]): readonly Constituent[] {
  if (subject.kind === 'meal') return menu.find(({ mealName }) => mealName === subject.key)?.holds ?? [];
  return subject.key === 'fructans' ? FRUCTAN_CONSTITUENTS : [subject.key];
}

/** Of `count` diaries, half have no trigger, a quarter one and a quarter two. */
export function calibrate(world: World, days: number, count: number, seed: number): Calibration {
  const tally = { quiet: 0, alarmed: 0, triggers: 0, found: 0, wrong: 0 };
  for (let index = 0; index < count; index += 1) {
    const { entries, menu, triggers } = simulatedDiary({
      seed: seed * 1_000_000 + index,
      days,
      triggers: Math.max(0, (index % 4) - 1),
      world,
    });
    const standing = findPatterns(entries).patterns.filter(({ standsOut }) => standsOut);
    const named = standing
      .filter(({ kind }) => kind !== 'meal')
      .flatMap((pattern) => blamedBy(pattern, menu));
    tally.triggers += triggers.length;
    tally.quiet += Number(triggers.length === 0);
    tally.alarmed += Number(triggers.length === 0 && standing.length > 0);
    tally.found += triggers.filter((trigger) => named.includes(trigger)).length;
    tally.wrong += standing.filter(
      (pattern) => !triggers.some((trigger) => blamedBy(pattern, menu).includes(trigger)),
    ).length;
  }
  return {
    falseAlarms: tally.alarmed / tally.quiet,
    found: tally.found / tally.triggers,
    right: tally.found / Math.max(1, tally.found + tally.wrong),
  };
}
