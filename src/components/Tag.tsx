import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

/** A neutral pill that is only read, such as a FODMAP group. A guess is outlined. */
export function Tag({ label, outlined }: { label: string; outlined?: boolean }): ReactElement {
  return (
    <View
      className={`max-w-full rounded-full border px-2.5 py-[3px] ${outlined ? 'border-outline/40 bg-transparent' : 'border-transparent bg-selected'}`}
    >
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
    </View>
  );
}
