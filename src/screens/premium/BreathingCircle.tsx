import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import type { Phase } from '../../domain/breathing/breathing';
import { colors, MOTION_MS } from '../../theme/tokens';

const EMPTY_SCALE = 0.45;
const LARGEST_SIZE = 260;

/** Swells and shrinks with the breath, or stands still under reduced motion. No phase means paused. */
export function BreathingCircle({ phase, count }: { phase: Phase | null; count: number }): ReactElement {
  const size = Math.min(LARGEST_SIZE, useWindowDimensions().height / 3);
  const still = useReducedMotion();
  const scale = useSharedValue(still ? 1 : EMPTY_SCALE);
  const swelling = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (still) return;
    const duration = phase ? phase.seconds * 1000 : MOTION_MS;
    scale.set(withTiming(phase?.full ? 1 : EMPTY_SCALE, { duration, easing: Easing.inOut(Easing.sin) }));
  }, [phase, scale, still]);

  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-card"
      style={{ width: size, height: size }}
    >
      <Animated.View testID="breathing-circle" style={[StyleSheet.absoluteFill, swelling]}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle cx={50} cy={50} r={49} fill={colors.stress} fillOpacity={0.2} stroke={colors.stress} />
        </Svg>
      </Animated.View>
      {phase && (
        <AppText variant="display" tabular>
          {count}
        </AppText>
      )}
    </View>
  );
}
