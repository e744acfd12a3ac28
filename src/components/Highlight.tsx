import { useEffect, useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_MS } from '../theme/tokens';

const PLACED: ViewStyle = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
  pointerEvents: 'none',
};
const FADED: Start = { opacity: 0 };

/** The look from which a highlight moves to its own. */
export type Start = Partial<Record<'opacity' | 'scale' | 'top' | 'right' | 'bottom' | 'left', number>>;

interface HighlightProps {
  shown: boolean;
  look: ViewStyle;
  from?: Start;
}

function Arriving({ look, from = FADED }: Omit<HighlightProps, 'shown'>): ReactElement {
  const { opacity = 1, scale = 1, top = 0, right = 0, bottom = 0, left = 0 } = from;
  const toGo = useSharedValue(useReducedMotion() ? 0 : 1);
  useEffect(
    () => toGo.set(withTiming(0, { duration: MOTION_MS, easing: Easing.bezier(0.2, 0, 0, 1) })),
    [toGo],
  );
  const moving = useAnimatedStyle(() => {
    const share = toGo.get();
    return {
      opacity: 1 + (opacity - 1) * share,
      transform: [{ scale: 1 + (scale - 1) * share }],
      top: top * share,
      right: right * share,
      bottom: bottom * share,
      left: left * share,
    };
  });
  return <Animated.View style={[PLACED, look, moving]} />;
}

/**
 * The surface behind a chosen control, as its first child. It moves in when the choice changes. What is chosen
 * from the start is a plain view, so that opening a screen pays nothing for motion.
 */
export function Highlight({ shown, look, from }: HighlightProps): ReactElement | null {
  const [wasHidden, setWasHidden] = useState(!shown);
  if (!shown && !wasHidden) setWasHidden(true);
  if (!shown) return null;
  return wasHidden ? <Arriving look={look} from={from} /> : <View style={[PLACED, look]} />;
}
