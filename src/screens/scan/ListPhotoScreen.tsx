import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ListPhotoScreen(_: StaticScreenProps<{ scanId: string }>): ReactElement {
  return <Screen title="ListPhotoScreen">{null}</Screen>;
}
