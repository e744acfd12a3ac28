import palette from './colors.json';

/** Also Tailwind's colours: `colors.card` is `bg-card`. JSON, so that the app config can read it too. */
export const colors = palette;

export type ColorName = keyof typeof colors;

export const fonts = {
  regular: 'Onest_400Regular',
  medium: 'Onest_500Medium',
  semibold: 'Onest_600SemiBold',
  bold: 'Onest_700Bold',
} as const;

export const radii = { field: 12, entry: 16, card: 24 } as const;

export const TOUCH_TARGET = 48;
export const TAB_BAR_HEIGHT = 68;
export const RAIL_FROM_WIDTH = 600;
export const MAX_CONTENT_WIDTH = 680;
/** For titles and tables, which have no room to grow further with large text. */
export const MOST_TEXT_SCALE = 1.3;
export const MOTION_MS = 220;
