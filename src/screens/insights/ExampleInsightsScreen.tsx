import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclaimer } from '../../components/Disclaimer';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useInsights } from '../../hooks/insights/useInsights';
import { ExampleNotice } from './ExampleNotice';
import { InsightsBody } from './InsightsBody';

export function ExampleInsightsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useInsights('example');

  return (
    <Screen title={t('insights.example.title')}>
      <ExampleNotice />
      <Loaded query={query}>{(insights) => <InsightsBody {...insights} source="example" />}</Loaded>
      <Disclaimer />
    </Screen>
  );
}
