import type { ReactElement } from 'react';
import { Text, useWindowDimensions, type TextStyle } from 'react-native';
import { TextField } from '../../../components/TextField';
import { colors } from '../../../theme/tokens';
import { AS_PRINTED, markedText, type MarkedFieldProps } from './markedText';

const MARKED: TextStyle = { color: colors.onAction, backgroundColor: colors.muted };

/** A text field with some words marked. A phone's field takes styled text as its child, in place of a value. */
export function MarkedField({ text, marks, ...field }: MarkedFieldProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <TextField {...field} {...AS_PRINTED} style={{ height: height / 3 }}>
      <Text>{markedText(text, marks, MARKED)}</Text>
    </TextField>
  );
}
