import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const SURFACES = { main: 'bg-action', tonal: 'bg-selected', plain: 'bg-transparent' };

interface ButtonProps extends Pick<
  TappableProps,
  'label' | 'onPress' | 'disabled' | 'className' | 'aria-label'
> {
  /** One `main` button a screen. */
  variant?: keyof typeof SURFACES;
  icon?: IconName;
}

export function Button({ variant = 'main', icon, className = '', ...props }: ButtonProps): ReactElement {
  const tone = variant === 'main' ? 'onAction' : 'ink';
  return (
    <Tappable
      className={`flex-row items-center justify-center gap-2 rounded-card px-4 py-2 ${SURFACES[variant]} ${className}`}
      {...props}
    >
      {(busy) => (
        <>
          {busy ? (
            <ActivityIndicator size={18} color={colors[tone]} aria-hidden />
          ) : (
            icon && <Icon name={icon} size={18} tone={tone} />
          )}
          <AppText variant="strong" tone={tone} className="shrink text-center">
            {props.label}
          </AppText>
        </>
      )}
    </Tappable>
  );
}
