const plugin = require('tailwindcss/plugin');

const colors = require('./src/ui/colors.json');
const typography = require('./src/ui/typography.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './src/**/*.{ts,tsx}', './dev/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  plugins: [
    // A component class precedes every utility, so a caller's `min-h-*` overrides it.
    plugin(({ addComponents }) =>
      addComponents({ '.touch-target': { minHeight: '56px', minWidth: '56px' } }),
    ),
  ],
  // These plugins emit CSS variables or animations. NativeWind remounts a component when such a
  // class is toggled, which crashes on a phone.
  corePlugins: {
    animation: false,
    backgroundOpacity: false,
    borderOpacity: false,
    boxShadow: false,
    ringWidth: false,
    rotate: false,
    scale: false,
    textOpacity: false,
    transform: false,
    transitionProperty: false,
    translate: false,
  },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(colors.Dark).map((name) => [name, `var(--${name})`])),
    },
    // One family per weight: Android falls back to the system font when fontWeight is set.
    fontFamily: { regular: 'Manrope-Medium' },
    // Text takes its size from src/ui/typography.json. Inputs have no line height, which would shift
    // their text on iOS.
    fontSize: { input: `${typography.input.fontSize}px`, body: `${typography.body.fontSize}px` },
    extend: {
      borderRadius: { control: '16px', card: '20px', sheet: '28px' },
      spacing: { target: '56px', button: '60px' },
    },
  },
};
