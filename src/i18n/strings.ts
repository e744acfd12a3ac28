import type { Language } from '../domain/language';
import { common } from './common';
import { diary } from './diary';
import { insights } from './insights';
import { onboarding } from './onboarding';
import { premium } from './premium';
import { products } from './products';
import { profile } from './profile';
import { result } from './result';
import { scan } from './scan';
import { summary } from './summary';
import { tolerances } from './tolerances';

const flows = {
  common,
  diary,
  insights,
  onboarding,
  premium,
  products,
  profile,
  result,
  scan,
  summary,
  tolerances,
};

export type Strings = { [Flow in keyof typeof flows]: (typeof flows)[Flow]['en'] };

export function stringsIn(language: Language): Strings {
  return Object.fromEntries(
    Object.entries(flows).map(([flow, strings]) => [flow, strings[language]]),
  ) as Strings;
}
