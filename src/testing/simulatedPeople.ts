import { HOUR } from '../domain/diary/days';
import type { DiaryEntry, Moment } from '../domain/diary/entries';
import type { Content } from '../domain/foods/contents';
import { type SeededRandom, seededRandom } from '../domain/patterns/simulation/seededRandom';
import {
  type MenuItem,
  peakingAfter,
  type Person,
  simulateDiary,
} from '../domain/patterns/simulation/simulateDiary';
import { numberedMenu, typedMenu } from './simulatedMenus';

/** A Monday. */
export const FIRST_SIMULATED_DAY = 20_458;

/** An hour of the day that is this many days after the first. */
export const simulatedMoment = (day: number, hour: number): Moment => ({
  at: ((FIRST_SIMULATED_DAY + day) * 24 + hour) * HOUR,
  utcOffsetMinutes: 0,
});

/** How people differ from the ordinary one. */
export type World = (random: SeededRandom) => Partial<Person> & {
  /** The range of a reaction's height. */
  heights?: [number, number];
  /** Beyond the one or two that a simulation asks for. */
  moreTriggers?: number;
};

const around =
  (...hours: number[]): Person['checkInHours'] =>
  (random) =>
    hours.map((hour) => hour + random.between(-1, 1));

const attacks =
  (random: SeededRandom): Person['rhythm'] =>
  () =>
    random.chance(0.07) ? random.between(8, 25) : 0;

/** Starts after a while, stays for a while and fades: not the curve that the judgement assumes. */
const plateau =
  (from: number, to: number): Person['course'] =>
  (hours) =>
    Math.max(0, Math.min(1, (2 * hours) / from - 1, 2 - hours / to));

/** Typed names and no chips, patchy logging, poor nights, and some people who react with their bowels. */
const everyday =
  (more: World = () => ({})): World =>
  (random) => {
    const onset = random.between(2.5, 8);
    return {
      mealTimes: typedMenu(random),
      chanceToAnswer: 0,
      course: plateau(onset, 1.5 * onset),
      reactsWithBowels: random.chance(0.25),
      chanceToLogStool: random.oneOf([0, 0.4]),
      poorSleep: { shareOfDays: 0.15, points: random.between(0, 5) },
      checkInHours: random.oneOf([around(8.5, 15.5, 21.5), around(10, 17, 22), around(12, 22)]),
      ...more(random),
    };
  };

const NEW_DIET_FROM = 14;

/** Calm, but for a bad few hours on about one day in four. */
function episodes(random: SeededRandom): Person['rhythm'] {
  const starts: number[] = [];
  return (day, hour) => {
    const start = (starts[day] ??= random.chance(0.25) ? random.between(6, 22) : Infinity);
    return hour >= start && hour < start + 4.5 ? 14 : 0;
  };
}

/** A steady swell, attacks out of a calm day, a threshold with a ceiling, and a reaction a day or more later. */
const BODIES: World[] = [
  () => ({}),
  (random) => ({
    usualTotal: -3,
    noise: 1,
    rhythm: episodes(random),
    feels: (points) => (points > 5 ? 16 : 0),
  }),
  (random) => ({
    course: plateau(random.between(3, 6), 12),
    feels: (points) => Math.min(15, 1.6 * Math.max(0, points - 4)),
  }),
  (random) => ({ course: plateau(random.between(18, 28), 28) }),
];

/** Any of the bodies, with one way of keeping the diary. */
const keptBy = (habit: World): World =>
  everyday((random) => ({
    reactsWithBowels: false,
    chanceToLogStool: 0,
    ...random.oneOf(BODIES)(random),
    ...habit(random),
  }));

/** The worse it is, the sooner they act. */
function whenItHurts(random: SeededRandom): NonNullable<Person['complains']> {
  const bearable = random.between(8, 13);
  return { chanceAt: (total) => Math.min(0.7, (total - bearable) / 8), rates: true };
}

const onlyComplaints: World = (random) => ({ checkInHours: around(), complains: whenItHurts(random) });
const threeADay = around(8.5, 15.5, 21.5);

export const WORLDS = {
  ordinary: () => ({}),
  'long, strong spells': () => ({ spells: { size: 5, days: 8 } }),
  'fast reactions': (random) => ({ course: peakingAfter(random.between(1.5, 3)) }),
  'slow reactions': (random) => ({ course: peakingAfter(random.between(12, 20)) }),
  'much worse evenings': () => ({ rhythm: (_day, hour) => Math.max(0, hour - 10) }),
  'bad weekends': () => ({ rhythm: (day) => (day % 7 >= 5 ? 6 : 0) }),
  'getting better': () => ({ rhythm: (day) => 14 * Math.exp(-day / 20) }),
  'heavy noise': () => ({ noise: 6 }),
  'mostly zeros': () => ({ usualTotal: -3, noise: 4 }),
  'sudden attacks': (random) => ({ rhythm: attacks(random) }),
  'leftovers and spells': () => ({ leftovers: 0.6, spells: { size: 4, days: 5 } }),
  'evenings only': () => ({ checkInHours: around(21) }),
  'irregular check-ins': () => ({
    checkInHours: (random) => Array.from({ length: random.between(0, 6) }, () => random.between(7, 23)),
  }),
  'several entries an hour': () => ({ checkInHours: () => [10, 10.2, 10.5, 20, 20.1, 20.7] }),
  'only bad moments': () => ({ chanceToLogSymptoms: (total) => (total >= 6 ? 0.9 : 0.03) }),
  'half the contents unknown': () => ({ chanceToAnswer: 0.5 }),
  'half the meals not logged': () => ({ chanceToLogMeal: 0.5 }),
  everyday: everyday(),
  'everyday, sudden attacks': everyday((random) => ({ rhythm: attacks(random) })),
  'everyday, much worse evenings': everyday(() => ({ rhythm: (_day, hour) => Math.max(0, hour - 14) })),
  'everyday, weak reactions': everyday(() => ({ heights: [3, 6] })),
  'everyday, late reactions': everyday(() => ({ course: plateau(14, 22) })),
  'everyday, three or four triggers': everyday(() => ({ moreTriggers: 2 })),
  'everyday, recipes that vary': everyday((random) => ({
    eats: (plates) =>
      plates.map((plate) => ({ ...plate, holds: plate.holds.filter(() => random.chance(0.75)) })),
  })),
  // They drop onion, wheat and milk, tell the diary nothing, and feel better for trying.
  'everyday, a new diet after two weeks': everyday((random) => ({
    eats: (plates, day) =>
      plates.filter(
        ({ holds }) =>
          day < NEW_DIET_FROM ||
          random.chance(0.15) ||
          !holds.some((each) => ['onion-garlic', 'wheat', 'lactose'].includes(each)),
      ),
    rhythm: (day) => (day < NEW_DIET_FROM ? 5 : 0),
  })),
  'kept with three check-ins a day': keptBy(() => ({ checkInHours: threeADay })),
  'kept only when it hurts': keptBy(onlyComplaints),
  'kept when it hurts, and some evenings': keptBy((random) => ({
    complains: whenItHurts(random),
    checkInHours: () => around(21)(random).filter(() => random.chance(0.6)),
  })),
  'kept when it hurts, with gaps of days': keptBy((random) => ({
    ...onlyComplaints(random),
    keepsDiaryOn: (day) => day % 17 < 12,
  })),
  'kept at bedtime, for the worst of the day': keptBy(() => ({
    checkInHours: around(22.5),
    looksBack: true,
  })),
  'kept with meals written down in hindsight': keptBy((random) => ({
    complains: whenItHurts(random),
    checkInHours: around(8.5, 21),
    recalls: (hour, hurtLater) => (hurtLater ? 1 : hour > 15 ? 0.45 : 0.8),
  })),
  'kept with plain food whenever it hurts': keptBy((random) => ({
    checkInHours: threeADay,
    complains: {
      ...whenItHurts(random),
      rates: false,
      eats: { mealName: random.oneOf(['rusk', 'appelmoes', 'pretzels', 'kamillethee']), holds: [] },
    },
  })),
  'kept with stools only': everyday(() => ({
    reactsWithBowels: true,
    chanceToLogSymptoms: () => 0,
    chanceToLogStool: 0.7,
  })),
} satisfies Record<string, World>;

export interface Simulation {
  seed: number;
  days: number;
  /** Which contents, or how many to draw from the person's menu. */
  triggers?: readonly Content[] | number;
  world?: World;
  menuSize?: number;
}

export interface SimulatedPerson {
  person: Person;
  random: SeededRandom;
  menu: MenuItem[];
  triggers: readonly Content[];
}

export function simulatedPerson({
  seed,
  triggers: wanted = [],
  world = WORLDS.ordinary,
  menuSize = 18,
}: Omit<Simulation, 'days'>): SimulatedPerson {
  const random = seededRandom(seed);
  const {
    heights = [6, 12],
    moreTriggers = 0,
    mealTimes = numberedMenu(random, menuSize),
    ...traits
  } = world(random);
  const menu = mealTimes.flatMap(({ dishes }) => dishes);
  const triggers =
    typeof wanted === 'number' ? drawTriggers(random, menu, wanted && wanted + moreTriggers) : wanted;
  const height = random.between(...heights);
  const person: Person = {
    mealTimes,
    leftovers: 0.1,
    reactionTo: ({ holds }) => height * triggers.filter((trigger) => holds.includes(trigger)).length,
    course: peakingAfter(random.between(3, 10)),
    usualTotal: random.between(2, 6),
    spells: { size: 2, days: 2 },
    rhythm: (_day, hour) => (hour - 8) / 6,
    pointsPerStressLevel: 0.4,
    noise: 2.5,
    checkInHours: around(8.5, 15.5, 21.5),
    chanceToLogSymptoms: () => 0.8,
    chanceToLogMeal: 0.9,
    chanceToAnswer: 1,
    ...traits,
  };
  return { person, random, menu, triggers };
}

/** What is in more dishes is drawn more often. */
function drawTriggers(random: SeededRandom, menu: readonly MenuItem[], count: number): Content[] {
  const held = menu.flatMap(({ holds }) => holds.filter((each) => each !== 'other-fructans'));
  const triggers = new Set<Content>();
  while (triggers.size < Math.min(count, new Set(held).size)) triggers.add(random.oneOf(held));
  return [...triggers];
}

/** The diary of a made-up person, with what they ate from and what they react to. */
export function simulatedDiary({
  days,
  ...simulation
}: Simulation): SimulatedPerson & { entries: DiaryEntry[] } {
  const simulated = simulatedPerson(simulation);
  return {
    ...simulated,
    entries: simulateDiary(simulated.person, FIRST_SIMULATED_DAY, days, simulated.random),
  };
}
