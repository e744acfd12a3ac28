import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from '../hooks/useGuardedAction';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const MARKS = {
  radio: ['radio-button-unchecked', 'radio-button-checked'],
  checkbox: ['check-box-outline-blank', 'check-box'],
} as const;

interface ChoiceRowProps {
  role?: keyof typeof MARKS;
  title: string;
  detail?: string;
  checked: boolean;
  onPress: Action;
  /** Shown beside the title; `spokenExtra` says the same to a screen reader. */
  aside?: ReactNode;
  spokenExtra?: string;
}

export function ChoiceRow({
  role = 'radio',
  title,
  detail,
  checked,
  onPress,
  aside,
  spokenExtra,
}: ChoiceRowProps): ReactElement {
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      label={[title, detail, spokenExtra].filter(Boolean).join(', ')}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-entry px-4 py-3 ${checked ? 'bg-selected' : 'bg-field'}`}
    >
      <Icon name={MARKS[role][checked ? 1 : 0]} tone={checked ? 'action' : 'muted'} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
          <AppText variant="strong" className="shrink">
            {title}
          </AppText>
          {aside}
        </View>
        {detail ? <AppText tone="muted">{detail}</AppText> : null}
      </View>
    </Tappable>
  );
}
