import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** A control at the right of the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2 pt-2">
      <View className="flex-row items-center gap-2">
        <AppText role="heading" aria-level={2} variant="title" className="flex-1">
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}
