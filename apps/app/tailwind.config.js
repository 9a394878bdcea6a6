const path = require('node:path');
const { colors } = require('./src/constants/design-tokens.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the dev workspace reuses this file.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontSize: {
      xs: ['12px', '17px'],
      sm: ['13px', '19px'],
      base: ['15px', '22px'],
      lg: ['17px', '24px'],
      xl: ['22px', '29px'],
      '2xl': ['26px', '34px'],
      '3xl': ['34px', '42px'],
      '4xl': ['68px', '82px'],
    },
    extend: {
      borderRadius: { control: '14px', card: '16px' },
      // NativeWind's native preset extends sans and mono, which would override theme.fontFamily.
      fontFamily: {
        sans: ['Inter', 'sans-serif'],
        mono: ['JetBrains Mono', 'sans-serif'],
        display: ['Fraunces', 'serif'],
      },
    },
  },
};
