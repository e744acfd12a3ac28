import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclaimer } from '../../components/Disclaimer';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useInsights } from '../../hooks/insights/useInsights';
import { InsightsBody } from './InsightsBody';

export function InsightsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useInsights('own');

  return (
    <Screen title={t('common.tabs.Insights')}>
      <Loaded query={query}>
        {(insights) => (
          <>
            <InsightsBody {...insights} source="own" />
            <Disclaimer />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
