import { useState, type ReactElement } from 'react';
import { Text, useWindowDimensions, View, type TextStyle } from 'react-native';
import { FieldLabel } from '../../../components/FieldLabel';
import { TextField } from '../../../components/TextField';
import { colors } from '../../../theme/tokens';
import { AS_PRINTED, markedText, type MarkedFieldProps } from './markedText';

const MARKED: TextStyle = { color: colors.onAction, backgroundColor: colors.muted, borderRadius: 2 };

/** A text area can't style words, so the marks are on a clear copy of the text above it. It grows, and never scrolls. */
export function MarkedField({ text, marks, ...field }: MarkedFieldProps): ReactElement {
  const { height } = useWindowDimensions();
  const [textHeight, setTextHeight] = useState(0);
  return (
    <View className="gap-1.5">
      <FieldLabel text={field.label} />
      <View>
        <TextField
          {...field}
          {...AS_PRINTED}
          hideLabel
          value={text}
          style={{ height: Math.max(textHeight, height / 4), overflow: 'hidden' }}
        />
        <Text
          aria-hidden
          onLayout={({ nativeEvent }) => setTextHeight(nativeEvent.layout.height)}
          className="pointer-events-none absolute inset-x-0 top-0 select-none border border-transparent px-4 py-3 font-regular text-title text-transparent"
        >
          {markedText(`${text} `, marks, MARKED)}
        </Text>
      </View>
    </View>
  );
}
