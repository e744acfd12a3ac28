import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '../../components/Segments';
import { useFormats } from '../../i18n/useFormats';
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
      value={useFormats().language}
      onChange={(language) => saveSettings({ language })}
    />
  );
}
