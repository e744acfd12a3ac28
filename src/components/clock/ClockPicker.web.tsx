import { useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { clockText, DAY, MINUTE } from '../../domain/diary/days';
import { colors, fonts, radii } from '../../theme/tokens';
import { FieldFace } from '../FieldFace';
import { Icon } from '../Icon';
import { CLOCK_ICONS, type ClockPickerProps } from './clockValues';

/** While a year is being typed, the browser reports the years 2, 20 and 202. */
const EARLIEST_DATE = '2000-01-01';

const OVER_FACE: CSSProperties = {
  position: 'absolute',
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  padding: 8,
  border: 0,
  borderRadius: radii.field,
  background: colors.field,
  color: colors.ink,
  font: `14px ${fonts.regular}`,
  cursor: 'pointer',
};

const isoDate = (day: number): string => new Date(day * DAY).toISOString().slice(0, 10);

/**
 * The browser's own input, since the phones' picker draws nothing here. It writes dates in the browser's
 * language, not the app's, so it shows only while it has the focus.
 */
export function ClockPicker({ mode, label, value, text, lastDay, onChange }: ClockPickerProps): ReactElement {
  const [halfTyped, setHalfTyped] = useState<string | null>(null);
  const [focused, setFocused] = useState(false);
  const isDay = mode === 'day';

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
      onFocus={() => setFocused(true)}
      onBlur={() => {
        setFocused(false);
        setHalfTyped(null);
      }}
      onClick={({ currentTarget }) => currentTarget.showPicker()}
      style={{ ...OVER_FACE, opacity: focused && text !== undefined ? 1 : 0 }}
    />
  );
  if (text === undefined) {
    return (
      <View
        className={`h-touch w-touch items-center justify-center rounded-full ${focused ? 'bg-selected' : ''}`}
      >
        <Icon name={CLOCK_ICONS[mode]} size={24} tone="ink" />
        {input}
      </View>
    );
  }
  return (
    <View>
      <View aria-hidden>
        <FieldFace text={text} icon={CLOCK_ICONS[mode]} />
      </View>
      {input}
    </View>
  );
}
