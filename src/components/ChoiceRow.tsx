import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from '../hooks/useGuardedAction';
import { colors, radii } from '../theme/tokens';
import { AppText } from './AppText';
import { Highlight } from './Highlight';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const MARKS = {
  radio: ['radio-button-unchecked', 'radio-button-checked'],
  checkbox: ['check-box-outline-blank', 'check-box'],
} as const;

const CHECKED = { borderRadius: radii.entry, backgroundColor: colors.selected };

interface ChoiceRowProps {
  role?: keyof typeof MARKS;
  title: string;
  detail?: string;
  checked: boolean;
  onPress: Action;
  /** Shown under the detail; `spokenExtra` says the same to a screen reader. */
  extra?: ReactNode;
  spokenExtra?: string;
}

export function ChoiceRow({
  role = 'radio',
  title,
  detail,
  checked,
  onPress,
  extra,
  spokenExtra,
}: ChoiceRowProps): ReactElement {
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      label={[title, detail, spokenExtra].filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-entry bg-field px-4 py-2.5"
    >
      <Highlight shown={checked} look={CHECKED} />
      <Icon name={MARKS[role][checked ? 1 : 0]} tone={checked ? 'action' : 'muted'} />
      <View className="flex-1 gap-0.5">
        <AppText variant="strong">{title}</AppText>
        {detail ? <AppText tone="muted">{detail}</AppText> : null}
        {extra ? <View className="pt-0.5">{extra}</View> : null}
      </View>
    </Tappable>
  );
}
