import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { reportFailedSave } from '../actions/feedback';
import { radii } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const DELETE_FROM = 96;
/** A swipe to the right is left to iOS, where it means back. */
const NEVER = 10_000;

interface DeletableCardProps extends Pick<TappableProps, 'label' | 'onPress' | 'children'> {
  /** Should offer an undo: a swipe asks no question. */
  onDelete: () => Promise<unknown>;
}

/** A card in a list. Tap to open; swipe left, or use the screen reader's action, to delete. */
export function DeletableCard({ label, onPress, onDelete, children }: DeletableCardProps): ReactElement {
  const { t } = useTranslation();
  const row = useRef<SwipeableMethods>(null);
  // With a mouse, letting go of a swipe is also a click.
  const swiping = useRef(false);

  const settle = (): void => {
    swiping.current = false;
  };

  // The list gives this view to another item afterwards, so it must not stay open.
  const remove = (): void =>
    void onDelete()
      .catch(reportFailedSave)
      .finally(() => {
        row.current?.reset();
        // Only `close` switches off the open row's own tap gesture, which on a phone swallows every press.
        row.current?.close();
        settle();
      });

  return (
    <Swipeable
      ref={row}
      rightThreshold={DELETE_FROM}
      dragOffsetFromLeftEdge={NEVER}
      containerStyle={{ borderRadius: radii.entry }}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={settle}
      onSwipeableWillOpen={remove}
      renderRightActions={() => (
        <View
          aria-hidden
          className="flex-1 flex-row items-center justify-end gap-2 rounded-entry bg-selected px-5"
        >
          <Icon name="delete-outline" tone="ink" />
          <AppText variant="strong">{t('common.delete')}</AppText>
        </View>
      )}
    >
      <View className="rounded-entry border border-divider bg-card">
        <Tappable
          label={label}
          onPress={() => swiping.current || onPress()}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && remove()}
          className="flex-row items-center gap-3 px-4 py-3"
        >
          {children}
        </Tappable>
      </View>
    </Swipeable>
  );
}
