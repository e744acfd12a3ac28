import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  icon?: IconName;
  title?: string;
  text: string;
  /** Buttons, under the text. */
  children?: ReactNode;
}

/** A calm banner in the flow of a screen. */
export function Notice({ icon = 'info-outline', title, text, children }: NoticeProps): ReactElement {
  return (
    <View className="gap-3 rounded-entry bg-field p-4">
      <View className="flex-row gap-3">
        <Icon name={icon} tone="ink" />
        <View className="flex-1 gap-0.5">
          {title ? <AppText variant="strong">{title}</AppText> : null}
          <AppText tone={title ? 'muted' : 'ink'}>{text}</AppText>
        </View>
      </View>
      {children}
    </View>
  );
}
