import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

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
            onPress={() => onChange(option.value)}
            className="max-w-full grow p-1"
          >
            <View
              className={`grow justify-center rounded-card border p-0.5 ${checked ? 'border-outline bg-selected' : 'border-transparent bg-transparent'}`}
            >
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
