import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { ActivityIndicator, Platform } from 'react-native';
import { Sheet } from '../components/Sheet';
import { dayOf } from '../domain/diary/days';
import { i18n } from '../i18n/i18n';
import { switchLocalBilling } from '../services/billing/localBilling';
import { askToConfirm, showMessage } from '../stores/overlays';
import { aScan } from '../testing/builders';
import { aFoodTest, aTestedFood } from '../testing/foodTests';
import { daysAgo, onionDiary } from '../testing/onionDiary';
import { phoneFaults } from '../testing/phoneFaults';
import { loadPhoneStyles } from '../testing/phoneStyles';
import { openScreen, renderApp, tap } from '../testing/renderApp';
import { aUsedPhone } from '../testing/usedPhone';
import { navigationRef } from './AppNavigation';
import { RootStack } from './RootStack';

jest.mock('../config/backend', () => ({ BACKEND_URL: 'https://backend.test' }));

const { t } = i18n;
const used = aUsedPhone({ entries: 8, scans: 12 });
const taught = aScan({ ...used.taughtProducts[0], aiResult: used.scans[0]!.aiResult });
const notFound = aScan({
  source: 'barcode',
  status: 'notFound',
  barcode: '09529999999993',
  ingredientsText: '',
});
const today = dayOf(daysAgo(0, 0));
const tested = aTestedFood({ firstDay: today - 60, foodId: 'milk', reacts: true });
const data = {
  ...used,
  scans: [...used.scans, taught, notFound],
  entries: [...tested.entries, ...onionDiary({ days: 20 }), ...used.entries],
  foodTests: [...used.foodTests, tested.test],
};
const duringTest = { ...data, foodTests: [aFoodTest({ firstDay: today - 1, foodId: 'mango' })] };
const FRUCTANS = { source: 'own', subject: { kind: 'group', key: 'fructans' } } as const;
const PHOTO = { text: 'Ingredients: rice, salt.', runsToEdge: false };
const TABS = ['Scan', 'Diary', 'Insights', 'Profile'];

type Params = object | undefined;

/** Each route, with the parameters of each visit. */
const ROUTES: Record<string, Params[]> = {
  Tabs: TABS.map((tab) => ({ screen: tab })),
  ScanResult: [...used.scans.slice(0, 4), taught, notFound].map(({ id }) => ({ scanId: id })),
  FoodResult: ['cauliflower', 'lasagne', 'brocoli zorbex'].map((name) => ({ name })),
  FoodsThatFit: [undefined],
  ScanHistory: [undefined],
  ListEditor: [{}, { photo: { ...PHOTO, runsToEdge: true } }, { scanId: taught.id }],
  ListPhoto: [{ scanId: notFound.id }],
  Entry: [{ scanId: taught.id }, ...[0, 1, 6, 7].map((index) => ({ entryId: used.entries[index]!.id }))],
  DayReview: [{}, { day: dayOf(used.entries[0]!) }],
  AllPatterns: [{ source: 'own' }],
  Evidence: [FRUCTANS, { ...FRUCTANS, source: 'example' }],
  ExampleInsights: [undefined],
  FoodTests: [undefined],
  StartFoodTest: [{}, { foodIds: ['onion', 'garlic'] }],
  FoodTestResult: data.foodTests.map(({ id }) => ({ testId: id })),
  StartPlan: [undefined],
  Plan: [undefined],
  OwnDiet: [undefined],
  Summary: [undefined],
  Paywall: [undefined],
  Account: [undefined],
  Breathing: [undefined],
  DeleteData: [undefined],
  Medical: [undefined],
  Privacy: [undefined],
  Reminders: [undefined],
  Restore: [undefined],
  Tolerances: [undefined],
};
const FIRST_LAUNCH = ['Onboarding', 'FirstRestore'];

const startingWith = (text: string) => new RegExp(`^${text.replace(/[()]/g, '.')}`);

/** Each file that has a sheet, with the way to it. */
const SHEETS: Record<string, [route: string, params: Params, control: () => string | RegExp]> = {
  AddSheet: ['Tabs', { screen: 'Diary' }, () => t('common.tabs.add')],
  StopSheet: ['Tabs', { screen: 'Diary' }, () => t('foodTests.card.options')],
  SampleSheet: ['Tabs', { screen: 'Scan' }, () => t('scan.sample')],
  ExportRow: ['Tabs', { screen: 'Profile' }, () => startingWith(t('profile.export.title'))],
  KitchenSheet: ['Tabs', { screen: 'Profile' }, () => startingWith(t('kitchen.title'))],
  ToleranceSheet: ['ScanResult', { scanId: used.scans[1]!.id }, () => t('scan.result.adjust')],
  ListOriginSheet: ['ScanResult', { scanId: taught.id }, () => new RegExp(t('scan.lookup.origin.correct'))],
  ReasonSheet: ['ListEditor', { scanId: used.scans[0]!.id, photo: PHOTO }, () => t('scan.editor.analyse')],
  ScanLink: ['Entry', { type: 'meal' }, () => t('diary.meal.link')],
  StoolField: ['Entry', { type: 'symptom' }, () => startingWith(t('diary.symptom.stool'))],
};

const styles = loadPhoneStyles();

const pause = () => act(() => new Promise<void>((resolve) => setTimeout(resolve, 20)));

/** Waits for the data, and reports sizes as a phone does: the camera, the charts and the lists wait for those. */
async function settle() {
  await pause();
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(ActivityIndicator).length).toBe(0), {
    timeout: 30_000,
  });
  const layout = { x: 0, y: 0, width: 350, height: 500 };
  const measured = screen.UNSAFE_root.findAll(
    ({ type, props }: typeof screen.UNSAFE_root) => String(type) === 'View' && props.onLayout,
  );
  await act(async () => {
    for (const { props } of measured) props.onLayout({ nativeEvent: { layout }, persist: () => {} });
  });
  await pause();
}

async function expectSound() {
  await settle();
  expect(screen.queryByText(t('common.crash.title'))).toBeNull();
  expect(screen.queryByText(t('common.loadFailed'))).toBeNull();
  expect(phoneFaults(styles)).toEqual([]);
}

async function visit(route: string, params: Params) {
  const below = route === 'Tabs' ? [] : [{ name: 'Tabs' }];
  await act(async () => navigationRef.resetRoot({ routes: [...below, { name: route, params }] }));
  await expectSound();
  expect(navigationRef.getRootState()?.routes.at(-1)?.name).toBe(route);
}

test('leaves out no route, tab or sheet', async () => {
  const routes = Object.values(RootStack.config.groups).flatMap(({ screens }) => Object.keys(screens));
  expect([...FIRST_LAUNCH, ...Object.keys(ROUTES)].sort()).toEqual(routes.sort());

  await renderApp();
  expect(screen.getAllByRole('tab')).toHaveLength(TABS.length);

  const withSheet = readdirSync('src', { recursive: true, encoding: 'utf8' }).filter(
    (file) => /(?<!\.test)\.tsx$/.test(file) && /<Sheet\s/.test(readFileSync(join('src', file), 'utf8')),
  );
  expect(Object.keys(SHEETS).sort()).toEqual(withSheet.map((file) => basename(file, '.tsx')).sort());
});

// One language on each platform: the browser's tours hold both against the layout.
const language = Platform.OS === 'ios' ? 'en' : 'nl';

describe(`in ${language}`, () => {
  test('onboarding', async () => {
    await renderApp({ language, onboarded: false });
    await openScreen('FirstRestore');
    await expectSound();
    await tap(t('common.back'));
    for (const step of ['next', 'next', 'next', 'disclaimer.accept'] as const) {
      await expectSound();
      await tap(t(`onboarding.${step}`));
    }
    await screen.findByText(t('tolerances.title'));
    await expectSound();
  });

  test.each(Object.entries(ROUTES))('%s', async (route, visits) => {
    await renderApp({ data, language });
    if (route === 'Breathing') await switchLocalBilling({ subscribed: true });
    for (const params of visits) await visit(route, params);
  });

  test.each(Object.entries(SHEETS))('the sheet of %s', async (file, [route, params, control]) => {
    await renderApp({ data: file === 'StopSheet' ? duringTest : data, language });
    await visit(route, params);
    await tap(control());
    await expectSound();
    expect(screen.UNSAFE_queryAllByType(Sheet).length).toBe(1);
    await tap(t('common.close'));
    expect(screen.UNSAFE_queryAllByType(Sheet).length).toBe(0);
  });

  test('the dialog and the snackbar', async () => {
    await renderApp({ language });
    await act(async () => {
      showMessage({ text: t('common.saveFailed'), action: { label: t('common.retry'), run: () => {} } });
      void askToConfirm({ title: 'A question', body: 'Its reason', confirmLabel: 'Yes' });
    });
    await expectSound();
    fireEvent.press(screen.getByRole('button', { name: 'Yes' }));
    expect(screen.queryByText('A question')).toBeNull();
  });
});
