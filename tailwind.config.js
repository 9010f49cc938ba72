const colors = require('./src/ui/colors.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './src/**/*.{ts,tsx}', './dev/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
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
    fontFamily: { regular: 'Manrope-Medium', strong: 'Manrope-Bold', heavy: 'Manrope-ExtraBold' },
    fontSize: {
      display: ['36px', { lineHeight: '42px', letterSpacing: '-0.8px' }],
      title: ['28px', { lineHeight: '36px', letterSpacing: '-0.5px' }],
      value: ['26px', { lineHeight: '32px', letterSpacing: '-0.5px' }],
      heading: ['22px', { lineHeight: '28px', letterSpacing: '-0.2px' }],
      handoff: ['22px', '30px'],
      input: '20px',
      body: ['18px', '24px'],
      countdown: ['112px', '128px'],
    },
    extend: {
      borderRadius: { control: '16px', card: '20px', sheet: '28px' },
      spacing: { target: '56px', button: '60px' },
    },
  },
};
