import { useState } from 'react';
import { Dimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_MS } from '../theme/tokens';

/** Only to the left: a swipe to the right is left to iOS, where it means back. */
const STARTS_AT = -10;
const DELETES_AT = -96;
/** A flick counts for where it would be after this long. */
const FLICK_SECONDS = 0.05;

interface SwipeToDelete {
  gesture: PanGesture;
  /** For the view that slides. */
  style: AnimatedStyle<ViewStyle>;
  /** Until the view is back in its place. */
  isSwiping: boolean;
}

/** The library's Swipeable mounts two gestures and five animated views a row, a third of a list's first draw. */
export function useSwipeToDelete(remove: () => Promise<unknown>): SwipeToDelete {
  const [isSwiping, setSwiping] = useState(false);
  const offset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const slideBack = (): void =>
    offset.set(
      withTiming(0, { duration: MOTION_MS }, (isDone) => {
        if (isDone) scheduleOnRN(setSwiping, false);
      }),
    );

  const slideOut = async (): Promise<void> => {
    offset.set(withTiming(-Dimensions.get('window').width, { duration: MOTION_MS }));
    await remove();
    // The list gives this view to another item afterwards.
    offset.set(0);
    setSwiping(false);
  };

  const gesture = Gesture.Pan()
    .withTestId('swipe')
    .activeOffsetX(STARTS_AT)
    .onStart(() => scheduleOnRN(setSwiping, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX, velocityX }, wasLetGo) => {
      const isFarEnough = translationX + velocityX * FLICK_SECONDS < DELETES_AT;
      scheduleOnRN(wasLetGo && isFarEnough ? slideOut : slideBack);
    });

  return { gesture, style, isSwiping };
}
