import type { Language } from '../domain/language';
import { common } from './common';
import { dayReview } from './dayReview';
import { diary } from './diary';
import { foodTests } from './foodTests';
import { insights } from './insights';
import { kitchen } from './kitchen';
import { onboarding } from './onboarding';
import { plan } from './plan';
import { premium } from './premium';
import { profile } from './profile';
import { remedies } from './remedies';
import { reminders } from './reminders';
import { amounts } from './scan/amounts';
import { capture } from './scan/capture';
import { fit } from './scan/fit';
import { food } from './scan/food';
import { history } from './scan/history';
import { lookup } from './scan/lookup';
import { result } from './scan/result';
import { summary } from './summary';
import { tolerances } from './tolerances';

const scanIn = (
  language: Language,
): typeof capture.en & {
  lookup: typeof lookup.en;
  result: typeof result.en;
  history: typeof history.en;
  food: typeof food.en;
  amounts: typeof amounts.en;
  fit: typeof fit.en;
} => ({
  ...capture[language],
  lookup: lookup[language],
  result: result[language],
  history: history[language],
  food: food[language],
  amounts: amounts[language],
  fit: fit[language],
});

const flows = {
  common,
  dayReview,
  diary,
  foodTests,
  plan,
  insights,
  kitchen,
  onboarding,
  premium,
  profile,
  remedies,
  reminders,
  scan: { en: scanIn('en'), nl: scanIn('nl') },
  summary,
  tolerances,
};

export type Strings = { [Flow in keyof typeof flows]: (typeof flows)[Flow]['en'] };

export function stringsIn(language: Language): Strings {
  return Object.fromEntries(
    Object.entries(flows).map(([flow, strings]) => [flow, strings[language]]),
  ) as Strings;
}
