import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Action } from '../hooks/useGuardedAction';
import { colors, radii } from '../theme/tokens';
import { AppText } from './AppText';
import { Highlight } from './Highlight';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

/** It lies over the chip's own edge. */
const CHECKED = {
  margin: -1,
  borderRadius: radii.card,
  borderWidth: 1,
  borderColor: colors.ink,
  backgroundColor: colors.selected,
};
const TENTATIVE = { ...CHECKED, borderStyle: 'dashed' } as const;

interface ChipProps {
  label: string;
  onPress: Action;
  icon?: IconName;
  /** Makes it a checkbox, or with `role` one of a radio group. */
  checked?: boolean;
  role?: 'radio';
  /** Checked by a guess: drawn with a dashed edge and no tick. */
  tentative?: boolean;
  /** For a screen reader, where the label leans on a sign or an icon. */
  spoken?: string;
}

/** A small pill to tap. Its touch target is taller than the pill, so rows of chips need no vertical gap. */
export function Chip({ label, onPress, icon, checked, role, tentative, spoken }: ChipProps): ReactElement {
  const tone = checked ? 'action' : 'muted';
  const mark = checked ? !tentative && 'check' : icon;
  return (
    <Tappable
      role={role ?? (checked === undefined ? 'button' : 'checkbox')}
      aria-checked={checked}
      label={spoken ?? label}
      onPress={onPress}
      className="max-w-full justify-center py-1"
    >
      <View className="flex-row items-center justify-center gap-1 rounded-card border border-outline/40 px-3 py-2">
        <Highlight shown={checked === true} look={tentative ? TENTATIVE : CHECKED} />
        {mark && <Icon name={mark} size={16} tone={tone} />}
        <AppText variant="strong" tone={tone} className="shrink">
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}
