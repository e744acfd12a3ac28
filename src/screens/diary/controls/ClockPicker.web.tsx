import { useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { clockText, DAY, MINUTE } from '../../../domain/diary/days';
import { colors, fonts, radii, TOUCH_TARGET } from '../../../theme/tokens';
import type { ClockPickerProps } from './clockValues';

/** While a year is being typed, the browser reports the years 2, 20 and 202. */
const EARLIEST_DATE = '2000-01-01';

const FIELD: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  height: TOUCH_TARGET,
  padding: '0 12px 0 16px',
  border: `1px solid ${colors.hairline}`,
  borderRadius: radii.field,
  background: colors.field,
  color: colors.ink,
  font: `16px ${fonts.regular}`,
};
const OVER_ICON: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
};

const isoDate = (day: number): string => new Date(day * DAY).toISOString().slice(0, 10);

/** The browser's own date and time inputs, since the phones' picker draws nothing here. */
export function ClockPicker({ mode, label, value, text, lastDay, onChange }: ClockPickerProps): ReactElement {
  const [halfTyped, setHalfTyped] = useState<string | null>(null);
  const isDay = mode === 'day';
  const asIcon = text === undefined;

  const input = (
    <input
      type={isDay ? 'date' : 'time'}
      aria-label={label}
      required
      value={halfTyped ?? (isDay ? isoDate(value) : clockText(value))}
      min={isDay ? EARLIEST_DATE : undefined}
      max={lastDay === undefined ? undefined : isoDate(lastDay)}
      onChange={({ target }) => {
        const isComplete = target.value !== '' && !target.validity.rangeUnderflow;
        setHalfTyped(isComplete ? null : target.value);
        if (isComplete) onChange(Math.floor(target.valueAsNumber / (isDay ? DAY : MINUTE)));
      }}
      onBlur={() => setHalfTyped(null)}
      onClick={({ currentTarget }) => asIcon && currentTarget.showPicker()}
      style={asIcon ? OVER_ICON : FIELD}
    />
  );
  if (!asIcon) return input;
  return (
    <View className="h-touch w-touch items-center justify-center rounded-full focus-within:bg-selected">
      <Icon name="calendar-today" size={24} tone="ink" />
      {input}
    </View>
  );
}
