import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ClockButton } from './ClockButton';
import { nativePicker, type ClockPickerProps } from './clockValues';

const MONDAY = 1;

/** Android's picker is a dialog of its own, which answers once, and not at all when it is cancelled. */
export function ClockPicker(props: ClockPickerProps): ReactElement {
  const open = (): void => {
    const { options, valueOf } = nativePicker(props);
    Keyboard.dismiss();
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, picked) => props.onChange(valueOf(picked)),
    });
  };
  return <ClockButton {...props} onPress={open} />;
}
