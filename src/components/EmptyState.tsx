import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useHasRoomForPictures } from '../hooks/screenRoom';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps): ReactElement {
  const hasRoom = useHasRoomForPictures();
  return (
    <View
      className={`w-full max-w-sm grow items-center justify-center gap-2 self-center ${hasRoom ? 'py-6' : 'py-2'}`}
    >
      {hasRoom && <IconDisc name={icon} size={64} />}
      <AppText role="heading" aria-level={2} variant="title" className="pt-2 text-center">
        {title}
      </AppText>
      {text ? (
        <AppText tone="muted" className="text-center">
          {text}
        </AppText>
      ) : null}
      {children ? <View className="gap-2 self-stretch pt-3">{children}</View> : null}
    </View>
  );
}
