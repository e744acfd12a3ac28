import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclaimer } from '../../components/Disclaimer';
import { Screen } from '../../components/Screen';
import { PlanCard } from '../plan/PlanCard';
import { InsightsBody } from './InsightsBody';

export function InsightsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('common.tabs.Insights')}>
      <PlanCard />
      <InsightsBody source="own" />
      <Disclaimer />
    </Screen>
  );
}
