import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { MAX_LEVEL } from '../../../domain/diary/entries';
import { colors, TOUCH_TARGET } from '../../../theme/tokens';
import type { LevelTrackProps } from './levelTrackProps';

/** The library fixes this height on iOS. On Android the control stretches to it, but only in a row. */
const NATIVE_HEIGHT = 40;
const SCALE = TOUCH_TARGET / NATIVE_HEIGHT;
const FULL_TARGET: ViewStyle = {
  flexDirection: 'row',
  height: NATIVE_HEIGHT,
  width: `${100 / SCALE}%`,
  transform: [{ scale: SCALE }],
};

const STEPS: Record<string, number> = { increment: 1, decrement: -1 };

/** A screen reader gets the wrapper, since the native control would say a percentage. */
export function LevelTrack({ label, value, spokenValue, color, onChange }: LevelTrackProps): ReactElement {
  const change = (level: number): void => onChange(Math.max(0, Math.min(MAX_LEVEL, Math.round(level))));
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={spokenValue}
      accessibilityActions={Object.keys(STEPS).map((name) => ({ name }))}
      onAccessibilityAction={({ nativeEvent }) => change(value + (STEPS[nativeEvent.actionName] ?? 0))}
      className="h-touch items-center justify-center"
    >
      <Slider
        testID={`track ${label}`}
        importantForAccessibility="no"
        tapToSeek
        step={1}
        maximumValue={MAX_LEVEL}
        value={value}
        onValueChange={change}
        onSlidingComplete={change}
        minimumTrackTintColor={color}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={color}
        style={FULL_TARGET}
      />
    </View>
  );
}
