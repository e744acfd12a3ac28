import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function SummaryScreen(): ReactElement {
  return <Screen title="SummaryScreen">{null}</Screen>;
}
