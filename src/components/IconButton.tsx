import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
}

export function IconButton({ icon, className = '', ...props }: IconButtonProps): ReactElement {
  return (
    <Tappable className={`items-center justify-center rounded-full ${className}`} {...props}>
      <Icon name={icon} size={24} tone="ink" />
    </Tappable>
  );
}
