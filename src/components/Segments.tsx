import { useRef, useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { colors, radii } from '../theme/tokens';
import { AppText } from './AppText';
import { Highlight, type Start } from './Highlight';
import { Tappable } from './Tappable';

/** See-through, because it slides over the other labels. On the track it is the `selected` tone. */
const THUMB = {
  borderRadius: radii.card,
  borderWidth: 1,
  borderColor: colors.outline,
  backgroundColor: `${colors.action}0e`,
};

/** Where the edges of one segment lie, seen from inside another. */
const edgesOf = (from: LayoutRectangle, to: LayoutRectangle): Start => ({
  left: from.x - to.x,
  top: from.y - to.y,
  right: to.x + to.width - from.x - from.width,
  bottom: to.y + to.height - from.y - from.height,
});

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** One choice of a few. With large text they wrap, so that no word is broken. */
export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  const places = useRef(new Map<Value, LayoutRectangle>());
  const [slide, setSlide] = useState<{ to: Value; from: Start }>();

  const choose = (chosen: Value): unknown => {
    const [from, to] = [places.current.get(value), places.current.get(chosen)];
    setSlide(from && to && { to: chosen, from: edgesOf(from, to) });
    return onChange(chosen);
  };

  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-card bg-field">
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={checked}
            label={option.label}
            onPress={() => choose(option.value)}
            onLayout={({ nativeEvent }) => places.current.set(option.value, nativeEvent.layout)}
            className="max-w-full grow p-1"
          >
            <View className="grow justify-center p-[3px]">
              <Highlight
                shown={checked}
                look={THUMB}
                from={slide?.to === option.value ? slide.from : undefined}
              />
              <AppText variant="strong" tone={checked ? 'action' : 'muted'} className="text-center">
                {option.label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
