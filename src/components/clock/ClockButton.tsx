import type { ReactElement } from 'react';
import { FieldFace } from '../FieldFace';
import { IconButton } from '../IconButton';
import { Tappable } from '../Tappable';
import { CLOCK_ICONS, type ClockPickerProps } from './clockValues';

type ClockButtonProps = Pick<ClockPickerProps, 'mode' | 'label' | 'text'> & { onPress: () => void };

/** Opens a phone's date or time picker. */
export function ClockButton({ mode, label, text, onPress }: ClockButtonProps): ReactElement {
  if (text === undefined) return <IconButton icon={CLOCK_ICONS[mode]} label={label} onPress={onPress} />;
  return (
    <Tappable label={`${label}: ${text}`} onPress={onPress}>
      <FieldFace text={text} icon={CLOCK_ICONS[mode]} />
    </Tappable>
  );
}
