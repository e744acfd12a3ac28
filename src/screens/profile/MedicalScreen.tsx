import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { MedicalDisclaimer } from './MedicalDisclaimer';

export function MedicalScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.medical.title')}>
      <MedicalDisclaimer />
    </Screen>
  );
}
