import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { colors, type ColorName } from '../theme/tokens';

const VARIANTS = {
  display: 'text-display font-bold',
  headline: 'text-headline font-bold',
  statement: 'text-headline font-regular',
  title: 'text-title font-semibold',
  lead: 'text-title font-regular',
  strong: 'text-body font-semibold',
  body: 'text-body font-regular',
  label: 'text-label font-semibold',
  caption: 'text-label font-regular',
};

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: ColorName;
  /** Digits of equal width, for figures that change or line up. */
  tabular?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'ink',
  tabular,
  className = '',
  style,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      className={`${VARIANTS[variant]} ${className}`}
      style={[{ color: colors[tone] }, tabular && TABULAR, style]}
      {...props}
    />
  );
}
