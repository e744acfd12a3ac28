import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ScanHistoryScreen(): ReactElement {
  return <Screen title="ScanHistoryScreen">{null}</Screen>;
}
