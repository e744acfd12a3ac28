import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Bullets } from '../../components/Bullets';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';

/** `folded` keeps the list of warning signs one tap away, so that it is not what greets a newcomer. */
export function MedicalDisclaimer({ folded = false }: { folded?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(!folded);
  return (
    <>
      <AppText variant="lead">{t('common.disclaimer')}</AppText>
      <AppText tone="muted">{t('profile.medical.estimate')}</AppText>
      <AppText tone="muted">{t('profile.medical.allergy')}</AppText>
      {open ? (
        <Card>
          <AppText role="heading" aria-level={2} variant="title">
            {t('profile.medical.doctorTitle')}
          </AppText>
          <Bullets items={t('profile.medical.doctor', { returnObjects: true })} />
          <AppText>{t('profile.medical.urgent')}</AppText>
        </Card>
      ) : (
        <Button
          variant="tonal"
          icon="expand-more"
          label={t('profile.medical.showDoctor')}
          onPress={() => setOpen(true)}
        />
      )}
    </>
  );
}
