import type { ReactNode } from 'react';
import { Text, type TextInputProps, type TextStyle } from 'react-native';
import type { LabelMark } from '../../../domain/labels/labelReading';

export interface MarkedFieldProps extends Pick<TextInputProps, 'placeholder' | 'onChangeText' | 'autoFocus'> {
  label: string;
  hint?: string;
  error?: string;
  text: string;
  marks: readonly LabelMark[];
}

export const AS_PRINTED = {
  multiline: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const;

export const markedText = (text: string, marks: readonly LabelMark[], style: TextStyle): ReactNode[] => [
  ...marks.flatMap(({ start, end }, index) => [
    text.slice(marks[index - 1]?.end ?? 0, start),
    <Text key={start} testID="mark" style={style}>
      {text.slice(start, end)}
    </Text>,
  ]),
  text.slice(marks.at(-1)?.end ?? 0),
];
