import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclaimer } from '../../components/Disclaimer';
import { Screen } from '../../components/Screen';
import { ExampleNotice } from './ExampleNotice';
import { InsightsBody } from './InsightsBody';

export function ExampleInsightsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('insights.example.title')}>
      <ExampleNotice />
      <InsightsBody source="example" />
      <Disclaimer />
    </Screen>
  );
}
