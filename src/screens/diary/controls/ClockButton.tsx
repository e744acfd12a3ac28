import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import type { ClockPickerProps } from './clockValues';
import { FieldButton } from './FieldButton';

type ClockButtonProps = Pick<ClockPickerProps, 'mode' | 'label' | 'text'> & { onPress: () => void };

/** Opens a phone's date or time picker. */
export function ClockButton({ mode, label, text, onPress }: ClockButtonProps): ReactElement {
  const control = { icon: mode === 'day' ? 'calendar-today' : 'schedule', label, onPress } as const;
  return text === undefined ? <IconButton {...control} /> : <FieldButton {...control} text={text} />;
}
