import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclaimer } from '../../components/Disclaimer';
import { Screen } from '../../components/Screen';
import { InsightsBody } from './InsightsBody';

export function InsightsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('common.tabs.Insights')}>
      <InsightsBody source="own" />
      <Disclaimer />
    </Screen>
  );
}
