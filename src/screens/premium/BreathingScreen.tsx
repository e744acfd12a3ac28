import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function BreathingScreen(): ReactElement {
  return <Screen title="BreathingScreen">{null}</Screen>;
}
