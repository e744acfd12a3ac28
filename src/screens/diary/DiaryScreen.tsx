import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function DiaryScreen(): ReactElement {
  return <Screen title="DiaryScreen">{null}</Screen>;
}
