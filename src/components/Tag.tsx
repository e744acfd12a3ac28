import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

/** A neutral pill that is only read, such as a FODMAP group. */
export function Tag({ label }: { label: string }): ReactElement {
  return (
    <View className="max-w-full rounded-full bg-selected px-2.5 py-1">
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
    </View>
  );
}
