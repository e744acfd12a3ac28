import type { DiaryEntry } from '../domain/diary/entries';
import { FODMAP_GROUPS, type FodmapGroup } from '../domain/fodmapGroups';
import { findPatterns } from '../domain/patterns/findPatterns';
import { type SeededRandom, seededRandom } from '../domain/patterns/simulation/seededRandom';
import { type Dish, type Person, simulateDiary } from '../domain/patterns/simulation/simulateDiary';

/** A Monday. */
const FIRST_DAY = 20_458;

/** How people differ from the ordinary one. */
export type World = (random: SeededRandom) => Partial<Person>;

const around =
  (...hours: number[]): Person['checkInHours'] =>
  (random) =>
    hours.map((hour) => hour + random.between(-1, 1));

export const WORLDS = {
  ordinary: () => ({}),
  'long, strong spells': () => ({ spells: { size: 5, days: 8 } }),
  'fast reactions': (random) => ({ peakHours: random.between(1.5, 3) }),
  'slow reactions': (random) => ({ peakHours: random.between(12, 20) }),
  'much worse evenings': () => ({ rhythm: (_day, hour) => Math.max(0, hour - 10) }),
  'bad weekends': () => ({ rhythm: (day) => (day % 7 >= 5 ? 6 : 0) }),
  'getting better': () => ({ rhythm: (day) => 14 * Math.exp(-day / 20) }),
  'heavy noise': () => ({ noise: 6 }),
  'mostly zeros': () => ({ usualTotal: -3, noise: 4 }),
  'sudden attacks': (random) => ({ rhythm: () => (random.chance(0.07) ? random.between(8, 25) : 0) }),
  'leftovers and spells': () => ({ leftovers: 0.6, spells: { size: 4, days: 5 } }),
  'evenings only': () => ({ checkInHours: around(21) }),
  'irregular check-ins': () => ({
    checkInHours: (random) => Array.from({ length: random.between(0, 6) }, () => random.between(7, 23)),
  }),
  'several entries an hour': () => ({ checkInHours: () => [10, 10.2, 10.5, 20, 20.1, 20.7] }),
  'only bad moments': () => ({ chanceToLogSymptoms: (total) => (total >= 6 ? 0.9 : 0.03) }),
  'half the groups unknown': () => ({ chanceToKnowGroups: 0.5 }),
  'half the meals not logged': () => ({ chanceToLogMeal: 0.5 }),
} satisfies Record<string, World>;

/** Dishes of which each group is in at least two, and fructans and lactose are in most. */
function drawMenu(random: SeededRandom, size: number): Dish[] {
  const contents = Array.from({ length: size }, () => new Set<FodmapGroup>());
  for (const group of FODMAP_GROUPS) {
    const share = group === 'fructans' || group === 'lactose' ? 0.3 : 0.15;
    const wanted = Math.max(2, Math.round(size * share * random.between(0.6, 1.4)));
    while (contents.filter((held) => held.has(group)).length < wanted) random.oneOf(contents).add(group);
  }
  return contents.map((held, index) => ({ mealName: `Dish ${index + 1}`, groups: [...held], foodIds: [] }));
}

interface Simulation {
  seed: number;
  days: number;
  triggers?: readonly FodmapGroup[];
  world?: World;
  menuSize?: number;
}

/** The diary of a made-up person who reacts to the given groups, and the menu they ate from. */
export function simulatedDiary({
  seed,
  days,
  triggers = [],
  world = WORLDS.ordinary,
  menuSize = 18,
}: Simulation): {
  entries: DiaryEntry[];
  menu: Dish[];
} {
  const random = seededRandom(seed);
  const menu = drawMenu(random, menuSize);
  const height = random.between(6, 12);
  const person: Person = {
    mealTimes: [
      { hour: 7.5, dishes: menu.slice(0, menuSize / 4) },
      { hour: 12.5, dishes: menu.slice(menuSize / 4, menuSize / 2) },
      { hour: 18, dishes: menu.slice(menuSize / 2) },
    ],
    leftovers: 0.1,
    reactionTo: ({ groups }) => height * triggers.filter((group) => groups?.includes(group)).length,
    peakHours: random.between(3, 10),
    usualTotal: random.between(2, 6),
    spells: { size: 2, days: 2 },
    rhythm: (_day, hour) => (hour - 8) / 6,
    pointsPerStressLevel: 0.4,
    noise: 2.5,
    checkInHours: around(8.5, 15.5, 21.5),
    chanceToLogSymptoms: () => 0.8,
    chanceToLogMeal: 0.9,
    chanceToKnowGroups: 1,
    ...world(random),
  };
  return { entries: simulateDiary(person, FIRST_DAY, days, random), menu };
}

export interface Calibration {
  /** The share of diaries without a trigger in which anything stands out. */
  falseAlarms: number;
  /** The share of true triggers that stand out. */
  found: number;
  /** The share of true triggers in what stands out. Dishes that hold a trigger count for neither side. */
  right: number;
}

/** Of `count` diaries, half have no trigger, a quarter one and a quarter two. */
export function calibrate(world: World, days: number, count: number, seed: number): Calibration {
  const tally = { quiet: 0, alarmed: 0, triggers: 0, found: 0, wrong: 0 };
  for (let index = 0; index < count; index += 1) {
    const first = Math.floor(index / 4);
    const pair = [first, first + 1 + (first % 5)].map(
      (place) => FODMAP_GROUPS[place % FODMAP_GROUPS.length]!,
    );
    const triggers = pair.slice(0, Math.max(0, (index % 4) - 1));
    const { entries, menu } = simulatedDiary({ seed: seed * 1_000_000 + index, days, triggers, world });
    const standing = findPatterns(entries).patterns.filter(({ standsOut }) => standsOut);
    tally.triggers += triggers.length;
    tally.quiet += Number(triggers.length === 0);
    tally.alarmed += Number(triggers.length === 0 && standing.length > 0);
    for (const { kind, key } of standing) {
      const groups = kind === 'group' ? [key] : menu.find(({ mealName }) => mealName === key)?.groups;
      if (!groups?.some((group) => triggers.includes(group))) tally.wrong += 1;
      else if (kind === 'group') tally.found += 1;
    }
  }
  return {
    falseAlarms: tally.alarmed / tally.quiet,
    found: tally.found / tally.triggers,
    right: tally.found / Math.max(1, tally.found + tally.wrong),
  };
}
