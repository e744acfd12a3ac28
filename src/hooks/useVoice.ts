import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../domain/language';
import { FORMATS } from '../i18n/formats';
import type { Voice } from '../wording/voice';

export function useVoice(): Voice {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return useMemo(() => ({ t, ...FORMATS[language] }), [t, language]);
}
