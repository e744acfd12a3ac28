import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

export function Bullets({ items }: { items: readonly string[] }): ReactElement {
  return (
    <View role="list" className="gap-1.5">
      {items.map((item) => (
        <View key={item} role="listitem" className="flex-row gap-2">
          <AppText tone="hint" aria-hidden>
            •
          </AppText>
          <AppText tone="muted" className="flex-1">
            {item}
          </AppText>
        </View>
      ))}
    </View>
  );
}
