import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aMeal, aNote, aRemedy, aSymptom } from '../../testing/builders';
import { clockIn, dayOn, momentAt } from '../../testing/moments';
import { blankAnswers, draftsOfAnswers, problemsOf, type DayAnswers, type PartAnswers } from './dayAnswers';
import { questionsOfDay } from './dayQuestions';
import { clockText, dayOf, minuteOfDay, offsetText } from './days';
import { symptomTotal, UNRATED, type DiaryEntry, type NoteTag } from './entries';
import { groupMeals, nameOfMeal } from './meals';

const DAY = dayOn('2027-01-13');
const on = (dayAndTime: string) => momentAt(`2027-01-${dayAndTime}`);
const food = (when: string, mealName: string) => aMeal({ ...on(when), mealName, mealId: when });

const history = ['10', '11', '12'].flatMap((day) => [
  food(`${day}T07:20`, 'Porridge'),
  food(`${day}T10:35`, 'Coffee'),
  food(`${day}T12:30`, 'Bread'),
  food(`${day}T12:30`, 'Cheese'),
  food(`${day}T19:00`, 'Curry'),
]);

function open(now: string, logged: DiaryEntry[] = [], earlier = history) {
  const context = { entries: logged, now: on(now), deviceClock: clockIn('Europe/Amsterdam') };
  const questions = questionsOfDay(context, groupMeals(earlier).reverse(), DAY);
  const answersWith = (given: Partial<PartAnswers>[], tags: NoteTag[] = []) => ({
    ...blankAnswers(questions),
    parts: blankAnswers(questions).parts.map((part, index) => ({ ...part, ...given[index] })),
    tags,
  });
  return {
    context,
    questions,
    answersWith,
    offered: questions.parts.map(({ usual }) => usual.map(nameOfMeal)),
    everything: questions.parts.map(({ usual }) => ({ picked: usual.map(({ id }) => id) })),
    problems: (index: number, given: Partial<PartAnswers>) =>
      problemsOf(context, {
        questions: questions.parts[index]!,
        answers: { ...answersWith([]).parts[index]!, ...given },
      }),
    /** What is saved, with `loggedSince` added to the diary while the screen was open. */
    saved: (given: Partial<PartAnswers>[], tags?: NoteTag[], loggedSince: DiaryEntry[] = []) =>
      draftsOfAnswers(
        { ...context, entries: [...logged, ...loggedSince] },
        questions,
        answersWith(given, tags),
        [],
      ).map(({ moment, type, meals, ratings, stoolForm, tags }) => {
        const symptom = stoolForm ? `stool ${stoolForm}` : `total ${symptomTotal(ratings)}`;
        const what = { meal: meals.map(({ mealName }) => mealName), symptom, note: tags, stress: '' }[type];
        const clock = moment.utcOffsetMinutes === 60 ? '' : ` ${offsetText(moment)}`;
        return `${dayOf(moment) > DAY ? 'next day ' : ''}${clockText(minuteOfDay(moment))}${clock} ${what}`;
      }),
  };
}

const stool = (when: string, stoolForm: number) => aSymptom({ ...on(when), ...UNRATED, stoolForm });

test('each usual meal gets its usual time, and the morning coffee keeps its own', () => {
  const { everything, saved } = open('13T22:53');
  assert.deepEqual(saved(everything), [
    '07:15 Porridge',
    '10:30 Coffee',
    '12:30 Bread,Cheese',
    '19:00 Curry',
  ]);
  assert.equal(saved([{ ...everything[0], mealMinute: 8 * 60 }]).join(), '08:00 Porridge,10:30 Coffee');
});

test('only what was answered is saved, and a stool is no rating', () => {
  const ratings = { bloating: 4, pain: 2, gas: 0, urgency: 0 };
  assert.deepEqual(
    open('13T22:53').saved(
      [{ belly: 'fine', ratings }, { stools: [6, 6] }, { belly: 'symptoms', ratings }],
      ['period'],
    ),
    ['11:00 total 0', '16:00 stool 6', '16:00 stool 6', '22:00 total 6', '22:00 period'],
  );
});

test('a first day takes typed meals at common times', () => {
  const { offered, saved } = open('13T21:00', [], []);
  assert.deepEqual(offered, [[], [], []]);
  assert.deepEqual(saved([{ typed: 'Toast' }, { typed: '  ' }, { typed: 'Soup' }]), [
    '08:00 Toast',
    '18:30 Soup',
  ]);
});

test('a food that is logged at about its time is not offered, nor is a meal that was had later than usual', () => {
  const logged = [food('13T10:00', 'COFFEE'), food('13T11:50', 'bread'), food('14T00:10', 'Curry')];
  assert.deepEqual(open('14T00:40', logged).offered, [['Porridge'], ['Cheese'], []]);
  assert.deepEqual(open('13T22:00', [food('13T14:30', 'Cheese and bread')]).offered[1], []);
});

test('what is ticked is stored whole, whatever was eaten earlier', () => {
  const { everything, saved } = open('13T22:53', [food('13T07:30', 'Bread'), food('13T08:00', 'Coffee')]);
  assert.deepEqual(saved([everything[0]!, { ...everything[1], mealMinute: 11 * 60 + 30 }]), [
    '07:15 Porridge',
    '10:30 Coffee',
    '11:30 Bread,Cheese',
  ]);
});

test('a second coffee is offered when it is a habit, and can be typed', () => {
  const twice = [...history, ...['10', '11', '12'].map((day) => food(`${day}T07:20`, 'Coffee'))];
  const { everything, saved } = open('13T22:53', [], twice);
  assert.deepEqual(saved([everything[0]!]), ['07:15 Porridge,Coffee', '10:30 Coffee']);

  const second = open('13T22:53', [food('13T10:30', 'Coffee')]);
  assert.deepEqual(second.problems(0, { typed: 'coffee' }), []);
  assert.deepEqual(second.saved([{ typed: 'coffee' }, { typed: 'coffee' }]), [
    '07:15 coffee',
    '12:30 coffee',
  ]);
});

test('a logged meal is not doubled however it is typed, but a second helping has a time of its own', () => {
  const apart = open('13T22:53', [food('13T13:30', 'Bread'), food('13T13:30', 'Cheese')]);
  for (const typed of ['Bread, Cheese', 'cheese + bread', 'Bread and cheese'])
    assert.deepEqual(apart.problems(1, { typed }), ['typedIsLogged'], typed);
  assert.deepEqual(apart.problems(1, { typed: 'Cheese', typedMinute: 13 * 60 }), ['typedIsLogged']);
  assert.deepEqual(apart.problems(1, { typed: 'Bread, Cheese', typedMinute: 16 * 60 }), []);

  const early = open('13T22:53', [food('13T11:30', 'Bread, Cheese')]);
  assert.deepEqual(early.problems(1, { ...early.everything[1], mealMinute: 11 * 60 + 30 }), [
    'pickedIsLogged',
  ]);
});

test('a snack that is typed moves by itself', () => {
  const { everything, saved } = open('13T22:53');
  assert.deepEqual(saved([{}, { ...everything[1], typed: 'Apple', typedMinute: 15 * 60 }]), [
    '12:30 Bread,Cheese',
    '15:00 Apple',
  ]);
});

test('a check-in follows a late meal, typed or logged, unless the user says when it was', () => {
  const bad = { belly: 'symptoms', ratings: { bloating: 0, pain: 6, gas: 0, urgency: 0 } } as const;
  const evening = (now: string, logged: DiaryEntry[], given: Partial<PartAnswers> = {}) =>
    open(now, logged).saved([{}, {}, { ...bad, ...given }], ['period']);
  assert.deepEqual(evening('14T09:00', [food('13T22:30', 'Kebab')]), ['23:30 total 6', '22:00 period']);
  assert.equal(evening('14T09:00', [food('13T23:30', 'Kebab')])[0], '23:59 total 6');
  assert.equal(evening('13T23:10', [food('13T23:00', 'Kebab')])[0], '23:10 total 6');
  assert.deepEqual(evening('14T09:00', [], { typed: 'Kebab', typedMinute: 30 }), [
    'next day 00:30 Kebab',
    'next day 01:30 total 6',
    '22:00 period',
  ]);
  assert.equal(
    evening('14T09:00', [food('13T23:00', 'Kebab')], { checkInMinute: 20 * 60 })[0],
    '20:00 total 6',
  );
  assert.deepEqual(open('13T21:00').problems(2, { ...bad, checkInMinute: 22 * 60 }), ['future']);
});

test('a part that has a "Fine" takes symptoms, after it', () => {
  const bad = { belly: 'symptoms', ratings: { bloating: 0, pain: 6, gas: 0, urgency: 0 } } as const;
  const { saved } = open('14T09:00', [aSymptom(on('13T07:00')), aSymptom(on('13T22:00'))]);
  assert.deepEqual(saved([bad, {}, bad]), ['11:00 total 6', '23:00 total 6']);
  assert.deepEqual(saved([{}, bad], [], [aSymptom(on('13T13:00'))]), ['16:00 total 6']);
});

test('after a flight a part offers both clocks, and all its times follow the chosen one', () => {
  const { questions, saved } = open('13T22:53', [food('13T07:00+09:00', 'Rice')]);
  const { clocks } = questions.parts[0]!;
  assert.deepEqual(clocks.map(offsetText), ['UTC+9', 'UTC+1']);
  const morning = { typed: 'Tea', belly: 'fine' } as const;
  assert.deepEqual(saved([morning]), ['07:15 UTC+9 Tea', '11:00 UTC+9 total 0']);
  assert.deepEqual(saved([{ ...morning, clock: clocks[1] }]), ['07:15 Tea', '11:00 total 0']);
  assert.equal(open('13T22:53').questions.parts[0]!.clocks.length, 1);
});

test('nothing is doubled, not even what was logged while the screen was open', () => {
  const { everything, saved } = open('13T22:53');
  const since = [
    food('13T07:00', 'Porridge'),
    aSymptom(on('13T09:00')),
    aNote({ ...on('13T08:00'), tags: ['period'] }),
  ];
  assert.deepEqual(
    saved(
      [
        { ...everything[0], belly: 'fine' },
        { ...everything[1], typed: 'cheese' },
      ],
      ['period'],
      since,
    ),
    ['10:30 Coffee', '12:30 Bread,Cheese'],
  );
  assert.deepEqual(saved([{ belly: 'fine', stools: [4, 4, 6] }], [], [stool('13T09:00', 4)]), [
    '11:00 total 0',
    '11:00 stool 4',
    '11:00 stool 6',
  ]);
});

test('nothing is offered or saved at a time that is still to come', () => {
  const { questions, offered, saved } = open('13T07:40');
  assert.deepEqual(offered, [['Porridge']]);
  assert.deepEqual(questions.parts[0]?.mealMinutes.map(clockText), ['06:15', '07:15', '07:40']);
  assert.deepEqual(saved([{ belly: 'fine' }]), ['07:40 total 0']);
});

test('a dinner after midnight is on the next date', () => {
  const late = { typed: 'Pizza', typedMinute: 15 };
  assert.deepEqual(open('14T00:40').saved([{}, {}, late]), ['next day 00:15 Pizza']);
  assert.deepEqual(open('13T23:00').problems(2, late), ['future']);
});

test('a name that is logged or too long, and symptoms without a rating, are refused', () => {
  const { problems } = open('13T22:00', [food('13T08:00', 'Toast')]);
  assert.deepEqual(problems(0, {}), []);
  assert.deepEqual(problems(0, { typed: ' toast' }), ['typedIsLogged']);
  assert.deepEqual(problems(1, { typed: 'a'.repeat(201), belly: 'symptoms' }), [
    'nameTooLong',
    'sliderUnmoved',
  ]);
});

test('a drink that came with a dish is offered by itself, and rejoins whichever dish is picked', () => {
  const dinners = ['Pizza', 'Curry', 'Pizza'].flatMap((dish, index) =>
    [dish, '2 pints'].map((name) => food(`1${index}T19:00`, name)),
  );
  const { questions, offered, saved } = open('13T22:53', [], dinners);
  assert.deepEqual([...offered[2]!].sort(), ['2 pints', 'Curry', 'Pizza']);
  const picked = questions.parts[2]!.usual.filter((meal) => nameOfMeal(meal) !== 'Pizza').map(({ id }) => id);
  assert.deepEqual(saved([{}, {}, { picked }]), ['19:00 Curry,2 pints']);
});

test('foods typed in one name and the same foods logged apart are offered once', () => {
  const lunches = [food('11T12:30', 'Bread, cheese'), food('12T12:30', 'Bread'), food('12T12:30', 'Cheese')];
  assert.deepEqual(open('13T22:53', [], lunches).offered[1], ['Bread, Cheese']);
});

test('"No stool today" and remedies are stored once on that date, and never beside a stool', () => {
  const { context, questions, answersWith } = open('14T00:30');
  const saved = (given: Partial<DayAnswers>, entries: DiaryEntry[] = []) =>
    draftsOfAnswers({ ...context, entries }, questions, { ...answersWith([]), ...given }, []).map(
      ({ moment, remedy, symptomTags, stoolForm }) =>
        `${dayOf(moment) - DAY} ${remedy}${symptomTags}${stoolForm ?? ''}`,
    );
  assert.deepEqual(saved({ noStool: true }), ['0 no-stool']);
  assert.deepEqual(saved({ noStool: true }, [stool('13T09:00', 2)]), []);
  assert.deepEqual(saved({ ...answersWith([{ stools: [1] }]), noStool: true }), ['0 1']);

  const remedies = { remedies: ['Psyllium'], tags: ['medication' as const], typedRemedy: ' Movicol ' };
  assert.deepEqual(saved(remedies), ['0 Psyllium', '0 Movicol']);
  assert.deepEqual(saved(remedies, [aRemedy('macrogol', on('13T08:00'))]), ['0 Psyllium']);
  assert.deepEqual(saved({ ...remedies, tags: [] }), ['0 Psyllium']);
});
