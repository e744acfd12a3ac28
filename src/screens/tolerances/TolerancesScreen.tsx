import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { FoodTestsRow } from '../foodTests/FoodTestsRow';
import { ToleranceEditor } from './ToleranceEditor';

export function TolerancesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('tolerances.title')}>
      <ToleranceEditor />
      <RowGroup>
        <FoodTestsRow />
      </RowGroup>
    </Screen>
  );
}
