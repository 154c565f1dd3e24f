const { COLORS, toColorName } = require('./theme/colors.ts');

// ThemeScope sets these variables for the current colour scheme.
const colors = Object.fromEntries(
  Object.keys(COLORS.light)
    .map(toColorName)
    .map(name => [name, `var(--color-${name})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {
    relative: true,
    files: ['./App.tsx', './{components,contexts,navigation,platform,screens,theme}/**/*.{ts,tsx}'],
  },
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors,
      borderRadius: { card: '20px', tile: '14px', sheet: '28px' },
    },
  },
};
