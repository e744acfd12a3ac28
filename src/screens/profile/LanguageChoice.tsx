import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '../../components/Segments';
import { useVoice } from '../../hooks/useVoice';
import { saveSettings } from '../../stores/settings';

/** Each in its own language, so that it can be found from the other. */
const OPTIONS = [
  { value: 'nl', label: 'Nederlands' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageChoice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Segments
      label={t('profile.language')}
      options={OPTIONS}
      value={useVoice().language}
      onChange={(language) => saveSettings({ language })}
    />
  );
}
