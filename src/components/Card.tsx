import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface CardProps extends ViewProps {
  /** Without padding, for rows that run from edge to edge. */
  flush?: boolean;
}

export function Card({ flush, className = '', ...props }: CardProps): ReactElement {
  return (
    <View
      className={`overflow-hidden rounded-card border border-divider bg-card ${flush ? '' : 'gap-3 p-5'} ${className}`}
      {...props}
    />
  );
}
