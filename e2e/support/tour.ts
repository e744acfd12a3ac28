import type { Locator, Page } from '@playwright/test';
import { writeBackup, type Backup } from '../../src/domain/backup/backupFile';
import { DAY, dayOf } from '../../src/domain/diary/days';
import type { Language } from '../../src/domain/language';
import { exampleDiary } from '../../src/domain/patterns/exampleDiary';
import { stringsIn } from '../../src/i18n/strings';
import { aBackup, aMeal, aNote, aScan, aStress, aSymptom } from '../../src/testing/builders';
import { aTestedFood } from '../../src/testing/foodTests';
import { aPlan } from '../../src/testing/plans';
import { button, chooseFile, openTab, startApp } from './app';
import { add, NOW, rows } from './diary';
import { knownProduct, UNKNOWN_BARCODE } from './products';
import { chooseMode, field, typeBarcode } from './scanning';

/** Called on each screen and sheet, once `landmark` shows. */
export type Visit = (name: string, landmark: Locator) => Promise<void>;

/** A walk past every screen and sheet of one part of the app. */
type Tour = (page: Page, language: Language, visit: Visit) => Promise<void>;

const now = Date.parse(NOW);
const today = dayOf({ at: now, utcOffsetMinutes: 60 });
const hoursAgo = (hours: number) => ({ at: now - (hours * DAY) / 24 });

const SOUP = {
  en: 'Creamy mushroom soup with croutons',
  nl: 'Romige champignonsoep met croutons',
};
const SOUP_LIST = {
  en: 'Water, mushrooms 12%, cream, 0nion, wheat flour, zorbex, salt. May contain celery.',
  nl: 'Water, champignons 12%, room, kn0flook, tarwebloem, zorbex, zout. Kan selderij bevatten.',
};
const SHOP_CODE = '2012345678903';

function savedScans(language: Language): Partial<Backup> {
  const list = {
    productName: SOUP[language],
    ingredientsText: SOUP_LIST[language],
    textWasCut: false,
    photoShows: 'whole' as const,
  };
  const taught = { ...list, source: 'ocr', confirmedAt: now - 200 * DAY } as const;
  const barcode = '09521234567899';
  const perIngredient = [{ token: 'zorbex', group: 'fructans' as const, note: 'Often made from chicory.' }];
  const aiResult = { createdAt: now, verdict: 'caution' as const, summary: 'It depends.', perIngredient };
  return {
    scans: [
      aScan({ ...list, barcode, source: 'ocr', createdAt: now }),
      aScan({ productName: 'Dip', ingredientsText: 'zorbex, quillam, rice', createdAt: now - DAY, aiResult }),
      aScan({ productName: 'Rice cakes', createdAt: now - 9 * DAY }),
    ],
    taughtProducts: [
      { ...taught, barcode },
      { ...taught, barcode: `0${SHOP_CODE}` },
    ],
  };
}

function savedDiary(language: Language): Partial<Backup> {
  const entries = [
    ...exampleDiary(today - 2, language),
    aMeal({ ...hoursAgo(22), mealName: SOUP[language], portion: 'large', groups: ['fructans', 'mannitol'] }),
    aSymptom({ ...hoursAgo(19), bloating: 6, pain: 4, gas: 3, stoolForm: 6 }),
    aStress({ ...hoursAgo(18), text: 'Deadline' }),
    aNote(hoursAgo(17)),
    aMeal({ ...hoursAgo(15), mealName: 'Pizza' }),
  ];
  return { ...savedScans(language), entries };
}

/** Finds things by the strings of one language. */
function guide(page: Page, language: Language) {
  const strings = stringsIn(language);
  const startingWith = (text: string) => new RegExp(`^${text.split('{{')[0]!.replace(/[().?]/g, '\\$&')}`);
  const control = (name: string) => button(page, startingWith(name)).first();
  return {
    ...strings,
    control,
    tap: (name: string) => control(name).click(),
    choose: (name: string) => page.getByRole('radio', { name: startingWith(name) }).click(),
    heading: (name: string) => page.getByRole('heading', { name: startingWith(name) }).first(),
    sheet: page.getByRole('dialog'),
    back: () => button(page, strings.common.back).click(),
    close: () => button(page, strings.common.close).click(),
  };
}

const firstLaunch: Tour = async (page, language, visit) => {
  const { common, onboarding, profile, scan, diary, insights, summary, ...go } = guide(page, language);
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'denied' }) as PermissionStatus;
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await page.goto('/');
  await go.choose(language === 'nl' ? 'Nederlands' : 'English');
  for (const slide of ['verdict', 'teach', 'diary'] as const) {
    await visit(`slide ${slide}`, go.heading(onboarding[slide].title));
    await go.tap(onboarding.next);
  }
  await visit('disclaimer', go.heading(onboarding.disclaimer.title));
  await go.tap(profile.medical.showDoctor);
  await visit('warning signs', go.heading(profile.medical.doctorTitle));
  await go.tap(onboarding.disclaimer.accept);
  await visit('first tolerances', go.control(onboarding.skip));
  await go.tap(onboarding.skip);
  await visit('camera refused', go.control(scan.camera.settings));
  await go.tap(scan.history.title);
  await visit('empty history', go.heading(scan.history.empty));
  await go.back();
  await openTab(page, common.tabs.Diary);
  await visit('empty diary', go.heading(diary.empty.title));
  await openTab(page, common.tabs.Insights);
  await visit('empty insights', go.heading(insights.needMore.title));
  await go.tap(insights.example.open);
  await visit('example insights', go.heading(insights.standsOut));
  await go.back();
  await go.tap(profile.summary);
  await visit('empty summary', go.heading(summary.empty.title));
};

const shopping: Tour = async (page, language, visit) => {
  const { common, scan, premium, ...go } = guide(page, language);
  await startApp(page, { language, data: savedScans(language) });
  await visit('barcode camera', go.control(scan.sample));
  await go.tap(scan.sample);
  await visit('samples', go.sheet);
  await go.close();
  await typeBarcode(page, UNKNOWN_BARCODE, { language });
  await visit('not found', go.heading(scan.lookup.needed.notFound.title));
  await go.tap(scan.lookup.needed.type);
  await visit('list editor', field(page, scan.editor.text));
  await go.back();
  await go.tap(scan.lookup.needed.photograph);
  await visit('list photo', go.control(scan.photo.take));
  await go.back();
  await go.back();
  await page.context().setOffline(true);
  await typeBarcode(page, knownProduct().barcode, { language });
  await visit('lookup pending', go.heading(scan.lookup.needed.offline.title));
  await go.back();
  await page.context().setOffline(false);
  await typeBarcode(page, SHOP_CODE, { language });
  await visit('still the same', go.control(scan.lookup.stillSame.yes));
  await go.back();
  await field(page, scan.typed.label).click();
  await go.tap(scan.fit.sections.fruit);
  await visit('foods that fit', go.heading(scan.fit.title));
  await field(page, scan.typed.label).fill('lasagn');
  await visit('food suggestions', go.control('Lasagne'));
  await go.tap('Lasagne');
  await visit('food result', go.heading(scan.result.alternatives));
  await go.back();
  await field(page, scan.typed.label).fill('150 g couscous');
  await page.keyboard.press('Enter');
  await visit('food amount', page.getByRole('radiogroup', { name: scan.amounts.food.howMuch }));
  await go.back();
  await chooseMode(page, 'list', language);
  await visit('list camera', go.control(scan.photo.take));
  await go.tap(scan.history.title);
  await go.tap(scan.history.edit);
  await visit('history', go.control(SOUP[language]));
  await go.tap(common.done);
  await go.tap(SOUP[language]);
  await page.getByRole('button', { expanded: false }).first().click();
  await visit('result', go.heading(scan.result.triggers));
  await button(page, scan.shelf.rename.replace('{{name}}', SOUP[language])).click();
  await visit('rename', field(page, scan.shelf.name));
  await go.tap(common.save);
  await go.tap(scan.result.adjust);
  await visit('adjust tolerance', go.sheet);
  await go.close();
  await go.tap(scan.lookup.origin.ocr);
  await visit('list origin', go.sheet);
  await go.close();
  await go.back();
  await go.tap('Dip');
  await visit('AI advice', go.heading(premium.ai.title));
};

const logging: Tour = async (page, language, visit) => {
  const { common, dayReview, diary, ...go } = guide(page, language);
  await startApp(page, { language, data: savedDiary(language) });
  await openTab(page, common.tabs.Diary);
  await visit('follow-up', go.control(diary.followUp.symptoms));
  await go.tap(diary.days.previous);
  await visit('timeline', rows(page).first());
  await go.tap(common.tabs.add);
  await visit('add', go.sheet);
  await go.tap(diary.add.more);
  await visit('add more', go.control(diary.remedy.title));
  await go.tap(diary.remedy.title);
  await visit('remedy form', go.control('Macrogol'));
  await go.back();
  await add(page, dayReview.title, language);
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox', { name: dayReview.symptoms }).first().click();
  await button(page, diary.row.stool).first().click();
  await visit('day review', page.getByRole('slider').first());
  await go.back();
  await go.tap(common.discard.confirm);
  await add(page, diary.types.meal, language);
  await field(page, diary.meal.name).fill(SOUP[language]);
  await visit('meal form', go.control(common.save));
  await go.tap(diary.meal.link);
  await visit('link a scan', go.control('Dip'));
  await go.close();
  await go.back();
  await visit('discard question', go.heading(common.discard.title));
  await go.tap(common.discard.confirm);
  await add(page, diary.types.symptom, language);
  await visit('symptom form', page.getByRole('slider').first());
  await go.tap(diary.symptom.stool);
  await visit('stool form', go.sheet);
  await go.close();
  await go.choose(diary.types.stress);
  await visit('stress form', page.getByRole('slider'));
  await go.choose(diary.types.note);
  await go.tap(common.save);
  await visit('refused note', page.getByRole('alert').first());
};

const reading: Tour = async (page, language, visit) => {
  const { common, insights, profile, summary, ...go } = guide(page, language);
  await startApp(page, { language, data: savedDiary(language) });
  await openTab(page, common.tabs.Insights);
  await go.tap(insights.chart.showFigures);
  await visit('insights', go.control(insights.chart.hideFigures));
  await go.tap(insights.all.open);
  await visit('all patterns', go.control(common.groups.fructans));
  await go.tap(common.groups.fructans);
  await visit('evidence', go.heading(insights.evidence.comparison));
  await go.back();
  await go.back();
  await go.tap(profile.summary);
  await visit('summary', go.heading(summary.preview));
};

const testing: Tour = async (page, language, visit) => {
  const { common, foodTests, tolerances, ...go } = guide(page, language);
  const { test, entries } = aTestedFood({ firstDay: today - 6, foodId: 'milk', reacts: true, portions: 1 });
  const scans = [aScan({ productName: SOUP[language], ingredientsText: 'yoghurt, sugar' })];
  const lactose = { group: 'lactose', level: 'tolerates', updatedAt: now } as const;
  await startApp(page, { language, data: { foodTests: [test], entries, scans, tolerances: [lactose] } });
  await openTab(page, common.tabs.Diary);
  await visit('interrupted test', go.control(foodTests.choices.goOn));
  await go.tap(foodTests.choices.goOn);
  await visit('test card', go.control(foodTests.card.fine));
  await go.tap(foodTests.card.options);
  await visit('stop a test', go.sheet);
  await go.tap(foodTests.choices.stopForSymptoms);
  await go.tap(foodTests.offer.accept);
  await visit('test result', go.control(SOUP[language]));
  await go.tap(foodTests.result.again);
  await visit('start a test', go.heading(foodTests.testOf));
  await go.back();
  await go.back();
  await openTab(page, common.tabs.Profile);
  await go.tap(tolerances.title);
  await go.tap(foodTests.title);
  await visit('food tests', page.getByText(foodTests.result.brief.reaction.split('{{')[0]!));
};

const dieting: Tour = async (page, language, visit) => {
  const { common, plan, ...go } = guide(page, language);
  const { test, entries } = aTestedFood({ firstDay: today - 10, foodId: 'milk' });
  await startApp(page, {
    language,
    data: { plans: [aPlan({ firstDay: today - 45 })], foodTests: [test], entries },
  });
  await openTab(page, common.tabs.Diary);
  await visit('past six weeks', go.control(plan.diary.nextStep));
  await go.tap(plan.diary.nextStep);
  await visit('plan', go.control(plan.steps.beginTests));
  await go.tap(plan.steps.beginTests);
  await visit('checklist', go.control(plan.steps.nextTest));
  await go.back();
  await go.tap(plan.steps.finishEarly);
  await visit('own diet', page.getByText(plan.ownDiet.preview));
  await go.tap(plan.ownDiet.apply);
  await visit('what came back', go.heading(plan.ownDiet.tolerates));
  await go.back();
  await go.tap(plan.start.again);
  await visit('start a plan', go.control(plan.start.begin));
};

const settings: Tour = async (page, language, visit) => {
  const { common, profile, tolerances, premium, reminders, ...go } = guide(page, language);
  await startApp(page, { language });
  await openTab(page, common.tabs.Profile);
  await visit('profile', go.control(tolerances.title));
  await go.tap(tolerances.title);
  await go.tap(common.groups.fructans);
  await visit('tolerance', go.sheet);
  await go.close();
  await go.back();
  for (const [name, { title }] of Object.entries({
    reminders,
    medical: profile.medical,
    privacy: profile.privacy,
    'delete data': profile.delete,
    account: premium.account,
  })) {
    await go.tap(title);
    await visit(name, go.control(common.back));
    await go.back();
  }
  await go.tap(profile.restore.title);
  await chooseFile(page, go.control(profile.restore.choose), writeBackup(aBackup(savedDiary(language))));
  await visit('restore', button(page, profile.restore.start));
  await go.back();
  await go.tap(premium.subscription);
  await visit('paywall', go.control(premium.paywall.startTrial));
  await go.tap(premium.paywall.startTrial);
  await go.tap(premium.breathing.title);
  await visit('breathing choice', go.control(premium.breathing.start));
  await go.tap(premium.breathing.start);
  await go.tap(premium.breathing.pause);
  await visit('breathing', go.control(premium.breathing.resume));
  await go.tap(premium.breathing.finish);
  await visit('breathing finished', go.control(premium.breathing.logStress));
};

/** They expect the clock at `NOW`, and a camera that is allowed. */
export const TOURS = { firstLaunch, shopping, logging, reading, testing, dieting, settings };
