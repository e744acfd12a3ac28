import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { reportFailedSave } from '../actions/feedback';
import { useSwipeToDelete } from '../hooks/useSwipeToDelete';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface DeletableCardProps extends Pick<TappableProps, 'label' | 'onPress' | 'children'> {
  /** Should offer an undo: a swipe asks no question. */
  onDelete: () => Promise<unknown>;
  /** An icon button in the bottom right corner, which the children must leave free. */
  corner?: ReactNode;
}

/** A card in a list. Tap to open; swipe left, or use the screen reader's action, to delete. */
export function DeletableCard({
  label,
  onPress,
  onDelete,
  corner,
  children,
}: DeletableCardProps): ReactElement {
  const { t } = useTranslation();
  const remove = (): Promise<unknown> => onDelete().catch(reportFailedSave);
  const { gesture, style, isSwiping } = useSwipeToDelete(remove);

  return (
    <View className="overflow-hidden rounded-entry">
      {isSwiping && (
        <View
          aria-hidden
          className="absolute inset-0 flex-row items-center justify-end gap-2 rounded-entry bg-selected px-5"
        >
          <Icon name="delete-outline" tone="ink" />
          <AppText variant="strong">{t('common.delete')}</AppText>
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={style}>
          <View className="rounded-entry border border-divider bg-card">
            <Tappable
              label={label}
              // With a mouse, letting go of a swipe is also a click.
              onPress={() => isSwiping || onPress()}
              accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
              onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && remove()}
              className="flex-row items-center gap-3 px-4 py-3"
            >
              {children}
            </Tappable>
            {corner ? <View className="absolute bottom-0 right-1">{corner}</View> : null}
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
