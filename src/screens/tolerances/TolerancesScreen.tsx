import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ToleranceEditor } from './ToleranceEditor';

export function TolerancesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('tolerances.title')}>
      <ToleranceEditor />
    </Screen>
  );
}
