import { useTranslation } from 'react-i18next';
import type { Language } from '../domain/language';
import { FORMATS, type Formats } from './formats';

export function useFormats(): Formats {
  return FORMATS[useTranslation().i18n.language as Language];
}
