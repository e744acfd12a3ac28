import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { HIGHEST_SCORE } from '../domain/diary/entries';
import { LANGUAGES } from '../domain/language';
import { stringsIn, type Strings } from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: stringsIn(language) }]),
  ),
  // React escapes text itself, and the PDF escapes whole sentences.
  interpolation: { escapeValue: false, defaultVariables: { highestScore: HIGHEST_SCORE } },
});
