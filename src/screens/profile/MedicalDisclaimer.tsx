import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Bullets } from '../../components/Bullets';
import { Card } from '../../components/Card';

export function MedicalDisclaimer(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="lead">{t('common.disclaimer')}</AppText>
      <AppText tone="muted">{t('profile.medical.estimate')}</AppText>
      <AppText tone="muted">{t('profile.medical.allergy')}</AppText>
      <Card>
        <AppText role="heading" aria-level={2} variant="title">
          {t('profile.medical.doctorTitle')}
        </AppText>
        <Bullets items={t('profile.medical.doctor', { returnObjects: true })} />
        <AppText>{t('profile.medical.urgent')}</AppText>
      </Card>
    </>
  );
}
