import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { colors, type ColorName } from '../theme/tokens';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Always decoration: the words beside it, or its control's label, carry the meaning. */
export function Icon({ name, size = 20, tone = 'muted' }: IconProps): ReactElement {
  return <MaterialIcons name={name} size={size} color={colors[tone]} aria-hidden />;
}
