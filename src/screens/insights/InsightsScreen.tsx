import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function InsightsScreen(): ReactElement {
  return <Screen title="InsightsScreen">{null}</Screen>;
}
