import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Bullets } from '../../components/Bullets';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.privacy.title')}>
      {(['stays', 'leaves', 'google'] as const).map((part) => (
        <Section key={part} title={t(`profile.privacy.${part}Title`)}>
          <Card>
            <Bullets items={t(`profile.privacy.${part}`, { returnObjects: true })} />
          </Card>
        </Section>
      ))}
      <AppText tone="muted">{t('profile.privacy.tracking')}</AppText>
    </Screen>
  );
}
