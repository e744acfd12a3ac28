import type { ReactElement, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '../theme/tokens';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';

/** Without a line height, which sinks and clips the text on iOS. */
const ONE_LINE = 'min-h-touch text-[16px]';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a search box, whose placeholder says the same. */
  hideLabel?: boolean;
  /** Under the field: help, or a counter. */
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  className = '',
  ...props
}: TextFieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      {!hideLabel && <FieldLabel text={label} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.hint}
        keyboardAppearance="dark"
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={`rounded-field border bg-field px-4 py-3 font-regular text-ink ${props.multiline ? 'min-h-24 text-title' : ONE_LINE} ${error ? 'border-ink' : 'border-divider'} ${className}`}
        {...props}
      />
      {error ? <FieldError message={error} /> : null}
      {hint ? (
        <AppText variant="caption" tone="hint" tabular>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
