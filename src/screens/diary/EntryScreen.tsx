import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import type { EntryType } from '../../domain/diary/entries';

export function EntryScreen(
  _: StaticScreenProps<{ type?: EntryType; scanId?: string; entryId?: string }>,
): ReactElement {
  return <Screen title="EntryScreen">{null}</Screen>;
}
