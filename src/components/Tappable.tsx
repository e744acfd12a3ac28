import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { useGuardedAction, type Action } from '../hooks/useGuardedAction';
import { pressOnSpace } from './pressOnSpace';

export interface TappableProps extends Omit<PressableProps, 'onPress' | 'children'> {
  label: string;
  /** Return the promise of a save: a second tap is then ignored, and a failure is shown. */
  onPress: Action;
  children: ReactNode | ((busy: boolean) => ReactNode);
}

/** The base of every control: labelled, at least 48 points each way, and dimmed while pressed. */
export function Tappable({
  label,
  onPress,
  disabled,
  className = '',
  children,
  ...props
}: TappableProps): ReactElement {
  const { run, busy } = useGuardedAction(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={run}
      className={`min-h-touch min-w-touch active:opacity-70 ${disabled ? 'opacity-40' : 'opacity-100'} ${className}`}
      {...(!disabled && pressOnSpace(run))}
      {...props}
    >
      {typeof children === 'function' ? children(busy) : children}
    </Pressable>
  );
}
