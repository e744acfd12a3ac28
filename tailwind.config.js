const {
  colors,
  fonts,
  radii,
  MAX_CONTENT_WIDTH,
  TAB_BAR_HEIGHT,
  TOUCH_TARGET,
} = require('./src/theme/tokens');

const inPixels = (sizes) =>
  Object.fromEntries(Object.entries(sizes).map(([name, size]) => [name, `${size}px`]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/{components,navigation,screens}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a font file of its own, so `font-bold` picks a family and never a synthetic weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: fonts,
    fontSize: {
      display: ['32px', '38px'],
      headline: ['24px', '30px'],
      title: ['16px', '22px'],
      body: ['14px', '20px'],
      label: ['12px', '16px'],
    },
    extend: {
      borderRadius: inPixels(radii),
      spacing: inPixels({ touch: TOUCH_TARGET, tab: TAB_BAR_HEIGHT }),
      maxWidth: inPixels({ content: MAX_CONTENT_WIDTH }),
    },
  },
};
