import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';
import { FoodsThatFit } from './FoodsThatFit';
import { ShareListButton } from './ShareListButton';

/** The list of Scan's empty search, for screens that link to it and expect the user back. */
export function FoodsThatFitScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('scan.fit.title')} actions={<ShareListButton extent="all" />}>
      <FoodsThatFit />
    </Screen>
  );
}
