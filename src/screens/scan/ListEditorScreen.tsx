import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ListEditorScreen(_: StaticScreenProps<{ scanId?: string }>): ReactElement {
  return <Screen title="ListEditorScreen">{null}</Screen>;
}
