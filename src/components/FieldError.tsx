import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Not red: that colour is a verdict's. */
export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" className="flex-row gap-2">
      <Icon name="error-outline" tone="ink" />
      <AppText variant="strong" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
