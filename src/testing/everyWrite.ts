import { act, fireEvent, screen } from '@testing-library/react-native';
import type { UserData } from '../db/allData';
import { clockText } from '../domain/diary/days';
import { DEFAULT_REMINDERS } from '../domain/reminders/reminders';
import { i18n } from '../i18n/i18n';
import { showDiaryDay } from '../stores/diaryDay';
import { aMeal, aNote, aRemedy, aScan, aSymptom } from './builders';
import { aPlainDay, aTestedFood, onDay } from './foodTests';
import { dayOn } from './moments';
import { aPlan } from './plans';
import { openScreen, tap } from './renderApp';

export const TODAY = dayOn('2027-01-13');

type Control = [name: string | RegExp, role?: string];

export interface Write {
  data?: Partial<UserData>;
  /** Starts at 23:58 in Amsterdam, and gives the control that saves. */
  open: () => Promise<Control>;
  /** The way back to that control after a failure, if it does not stay. */
  again?: () => Promise<void>;
  /** Part of the tables and settings afterwards. */
  stores: object;
  /** The day, hour and offset of the entries that it stores: at once, past midnight, in Tokyo and in Denver. */
  times?: [string, string, string, string] | [string];
}

const { t } = i18n;
const startingWith = (text: string) => new RegExp(`^${text}`);
const type = async (field: Promise<Parameters<typeof fireEvent>[0]>, text: string) => {
  const input = await field;
  await act(async () => fireEvent.changeText(input, text));
};

const NOW: Write['times'] = ['13 23:58 +1', '14 00:02 +1', '14 07:58 +9', '13 15:58 -7'];
const scan = aScan({ productName: 'Dip', ingredientsText: 'garlic, milk' });
const unknown = aScan({
  source: 'barcode',
  status: 'notFound',
  barcode: '09529999999993',
  ingredientsText: '',
});
const foods = ['Toast', 'Egg'].map((mealName) => aMeal({ ...onDay(TODAY - 1, 20), mealId: 'm', mealName }));

const daysWithStew = Array.from({ length: 10 }, (_, ago) => [
  ...aPlainDay(TODAY - 1 - ago),
  aMeal({ ...onDay(TODAY - 1 - ago, 12), mealName: 'Stew' }),
]).flat();

function testing(portions: number, daysLate = 0, ...more: UserData['entries']) {
  const { test, entries } = aTestedFood({ firstDay: TODAY - 4 - portions - daysLate, portions });
  return { foodTests: [test], entries: [...entries, ...more] };
}
const tested = aTestedFood({ firstDay: TODAY - 20, foodId: 'milk' });
const afterTest = { foodTests: [tested.test], entries: tested.entries };

/** The way to a control: each step is a screen to open or a control to tap, and the last one saves. */
const by =
  (...steps: (() => Control | PromiseLike<unknown> | void)[]): Write['open'] =>
  async () => {
    for (const step of steps.slice(0, -1)) {
      const control = await step();
      if (Array.isArray(control)) await tap(...(control as Control));
    }
    return steps.at(-1)!() as Control;
  };
const diary = (): Control => [t('common.tabs.Diary'), 'tab'];
const plus = (): Control => [t('common.tabs.add')];
const more = (): Control => [t('diary.add.more')];
const save = (): Control => [t('common.save')];
const result = () => openScreen('ScanResult', { scanId: scan.id });
const testResult = () => openScreen('FoodTestResult', { testId: tested.test.id });
const reminders = () => openScreen('Reminders');
const turnOn = (): Control => [startingWith(t('reminders.turnOn')), 'checkbox'];

export const WRITES: Record<string, Write> = {
  'a star': {
    data: { scans: [scan] },
    open: by(result, () => [t('scan.shelf.star'), 'switch']),
    stores: { stars: [{}] },
  },
  "a recipe's servings": {
    data: { scans: [{ ...scan, ingredientsText: 'Serves 2\n40 g oats\n1 egg' }] },
    open: by(result, () => [t('scan.amounts.recipe.fewer')]),
    stores: { scans: [{ servings: 1 }] },
  },
  'a new name': {
    data: { scans: [scan] },
    open: by(
      result,
      () => [t('scan.shelf.star'), 'switch'],
      () => [t('scan.shelf.rename', { name: 'Dip' })],
      () => type(screen.findByLabelText(t('scan.shelf.name')), 'Aioli'),
      save,
    ),
    stores: { scans: [{ productName: 'Aioli' }], stars: [{}] },
  },
  'a taught list': {
    data: { scans: [unknown] },
    open: by(
      () => openScreen('ListEditor', { scanId: unknown.id }),
      () => type(screen.findByLabelText(t('scan.editor.text')), 'rice, salt'),
      () => [t('scan.editor.analyse')],
    ),
    stores: { scans: [{ status: 'ready' }], taughtProducts: [{ ingredientsText: 'rice, salt' }] },
  },
  "a food's tolerance": {
    data: { scans: [scan] },
    open: by(
      result,
      () => [/^Garlic/i],
      () => [t('scan.result.adjustFood', { food: 'garlic' })],
      () => [startingWith(t('tolerances.levels.avoid')), 'radio'],
    ),
    stores: { foodTolerances: [{ foodId: 'garlic', level: 'avoid' }] },
  },
  'a meal of two foods, and what one holds': {
    open: by(
      () => openScreen('Entry', { type: 'meal', mealName: 'Stew' }),
      () => [/^Onion or garlic/, 'checkbox'],
      () => [/^Add another/],
      () => type(screen.findByPlaceholderText(/onion soup/), 'Tea'),
      save,
    ),
    stores: { entries: [{ mealName: 'Stew' }, { mealName: 'Tea' }], dishes: [{ mealName: 'Stew' }] },
    times: ['13 23:58 +1'],
  },
  "the kitchen's answer": {
    open: by(
      () => openScreen('Entry', { type: 'meal', mealName: 'Stew' }),
      () => [t('kitchen.yes')],
    ),
    stores: { kitchen: [{ cooksWithOnion: true, since: null }] },
  },
  'a moved meal': {
    data: { entries: foods },
    open: by(
      () => openScreen('Entry', { entryId: foods[1]!.id }),
      async () => {
        await screen.findByText('20:00');
        await act(async () => screen.UNSAFE_getAllByProps({ mode: 'day' }).at(-1)!.props.onChange(TODAY));
      },
      save,
    ),
    stores: { entries: [{ mealName: 'Toast' }, { mealName: 'Egg' }] },
    times: ['13 20:00 +1'],
  },
  'a repeated meal': {
    data: { entries: foods },
    open: by(plus, () => [/Toast, Egg/]),
    stores: { entries: { length: 4 } },
    times: NOW,
  },
  'a meal added to an earlier day': {
    data: { entries: foods },
    open: by(
      diary,
      () => act(async () => showDiaryDay(TODAY - 2)),
      plus,
      () => [t('diary.add.againAt', { name: 'Toast, Egg', time: '20:00' })],
    ),
    stores: { entries: { length: 4 } },
    times: ['11 20:00 +1'],
  },
  'a whole day': {
    open: by(
      () => openScreen('DayReview', {}),
      () => type(screen.findByPlaceholderText(t('dayReview.example.evening')), 'Rice'),
      async () => {
        const fine = screen.getAllByRole('checkbox', { name: t('dayReview.fine') }).at(-1)!;
        await act(async () => fireEvent.press(fine));
      },
      save,
    ),
    stores: { entries: [{ mealName: 'Rice' }, { bloating: 0 }] },
    times: ['13 18:30 +1, 13 22:00 +1'],
  },
  'a day without a stool, with a remedy': {
    data: { entries: [aRemedy('Psyllium', onDay(TODAY - 1, 8))] },
    open: by(
      () => openScreen('DayReview', {}),
      async () => {
        for (const name of [t('dayReview.noStool'), 'Psyllium']) {
          const chip = await screen.findByRole('checkbox', { name });
          await act(async () => fireEvent.press(chip));
        }
      },
      save,
    ),
    stores: { entries: { length: 3 } },
    times: ['13 22:00 +1'],
  },
  'a remedy taken again': {
    data: { entries: [aRemedy('Psyllium', onDay(TODAY - 1, 8))] },
    open: by(plus, () => [/Psyllium/]),
    stores: { entries: [{ remedy: 'Psyllium' }, { remedy: 'Psyllium', tags: ['medication'] }] },
    times: NOW,
  },
  'a tag': {
    open: by(plus, more, () => [t('diary.tags.poor-sleep'), 'checkbox']),
    stores: { entries: [{ tags: ['poor-sleep'] }] },
    times: NOW,
  },
  'a removed tag': {
    data: { entries: [aNote({ ...onDay(TODAY, 9), text: '', tags: ['period'] })] },
    open: by(plus, more, () => [t('diary.tags.period'), 'checkbox']),
    stores: { entries: [] },
  },
  'a hidden tag': {
    open: by(
      () => openScreen('Entry', { type: 'note' }),
      () => [t('diary.tagChoice.open')],
      () => [t('diary.tagChoice.hide', { tag: t('diary.tags.period') })],
    ),
    stores: { hiddenTags: ['period'] },
  },
  'a stool': {
    open: by(plus, () => [new RegExp(t('diary.stoolForms.4'), 'i')]),
    stores: { entries: [{ stoolForm: 4 }] },
    times: NOW,
  },
  'the evening question put away': {
    data: { entries: [aMeal(onDay(TODAY - 1, 8))] },
    open: by(diary, () => [t('diary.dismissPrompt')]),
    stores: { reviewDismissedDay: TODAY },
  },
  "a dish's onion": {
    data: { entries: daysWithStew },
    open: by(
      () => [t('common.tabs.Insights'), 'tab'],
      () => [t('diary.meal.onion.no')],
    ),
    stores: { dishes: [{ mealName: 'Stew' }] },
  },
  'a dish that is passed over': {
    data: { entries: daysWithStew },
    open: by(
      () => [t('common.tabs.Insights'), 'tab'],
      () => [t('diary.meal.onion.unsure')],
    ),
    stores: { passedDishes: ['Stew'] },
  },
  'a new test': {
    open: by(
      () => openScreen('StartFoodTest', { foodIds: ['milk'] }),
      () => screen.findByText(t('foodTests.start.warning')),
      () => [t('foodTests.start.begin')],
    ),
    stores: { foodTests: [{ foodId: 'milk' }], warnedAboutTests: true },
  },
  'a day without': {
    data: testing(0, -1),
    open: by(diary, () => [t('foodTests.card.keep')]),
    stores: { foodTests: [{ daysKept: [TODAY] }] },
  },
  'a portion': {
    data: testing(0),
    open: by(diary, () => [/small portion/]),
    stores: { foodTests: [{ portionMealIds: { length: 1 } }] },
    times: NOW,
  },
  'a forgotten portion': {
    data: testing(1, 1),
    open: by(diary, () => [t('foodTests.choices.ateYesterday')]),
    stores: { foodTests: [{ portionMealIds: { length: 2 } }] },
  },
  'a meal taken as the portion': {
    data: testing(0, 0, aMeal({ ...onDay(TODAY, 12), mealName: 'Onion soup' })),
    open: by(diary, () => [t('foodTests.choices.wasPortion')]),
    stores: { foodTests: [{ portionMealIds: { length: 1 } }] },
    times: ['13 12:00 +1'],
  },
  'a stopped test': {
    data: testing(1, 0, aSymptom({ ...onDay(TODAY - 1, 17), pain: 8, bloating: 8 })),
    open: by(diary, () => [t('foodTests.choices.stopForSymptoms')]),
    again: () => tap(t('common.back')),
    stores: { foodTests: [{ ending: 'symptoms' }] },
  },
  'a test begun anew': {
    data: testing(1),
    open: by(
      diary,
      () => [t('foodTests.card.options')],
      () => [startingWith(t('foodTests.choices.restart'))],
    ),
    again: () => tap(t('foodTests.card.options')),
    stores: { foodTests: [{ portionMealIds: [] }] },
  },
  "a test's tolerance": {
    data: afterTest,
    open: by(testResult, () => [new RegExp(t('tolerances.levels.tolerates'))]),
    stores: { tolerances: [{ group: 'lactose', level: 'tolerates' }] },
  },
  'a deleted test': {
    data: afterTest,
    open: by(testResult, () => [/^Delete/]),
    stores: { foodTests: [] },
  },
  'the start of a plan': {
    open: by(
      () => openScreen('StartPlan'),
      () => [t('plan.start.begin')],
    ),
    stores: { plans: [{ firstDay: TODAY }], tolerances: { length: 6 }, entries: [{ tags: ['diet-change'] }] },
  },
  'a pause in a plan': {
    data: { plans: [aPlan({ firstDay: TODAY - 3 })] },
    open: by(
      () => openScreen('Plan'),
      () => [startingWith(t('plan.steps.pause'))],
    ),
    stores: { plans: [{ pauses: [{ from: TODAY }] }] },
  },
  'the last step of a plan': {
    data: { ...afterTest, plans: [aPlan({ firstDay: TODAY - 50, testingFrom: TODAY - 20 })] },
    open: by(
      () => openScreen('OwnDiet'),
      () => screen.findByText(t('plan.ownDiet.preview')),
      () => [t('plan.ownDiet.apply')],
    ),
    stores: { plans: [{ end: { kind: 'ownDiet' } }], tolerances: [{ group: 'lactose', level: 'tolerates' }] },
  },
  reminders: { open: by(reminders, turnOn), stores: { reminders: { isOn: true } } },
  'a removed reminder': {
    open: by(reminders, turnOn, () => [
      t('reminders.remove', { time: clockText(DEFAULT_REMINDERS.minutes[0]!) }),
    ]),
    stores: { reminders: { minutes: { length: 2 } } },
  },
  'the choice to leave notes out': {
    open: by(
      () => openScreen('Summary'),
      () => [startingWith(t('summary.includeNotes')), 'checkbox'],
    ),
    stores: { summaryOmitsNotes: expect.any(Boolean) },
  },
  'a restore': {
    data: { entries: foods },
    open: by(
      () => openScreen('Restore'),
      () => [t('profile.restore.choose')],
      () => [t('profile.restore.start')],
      () => [t('profile.restore.confirm')],
    ),
    again: () => tap(t('profile.restore.start')),
    stores: { entries: { length: 8 }, stars: [{}], foodTests: [{}] },
  },
};
