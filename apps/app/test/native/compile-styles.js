/** Prints the app's native style sheet for the platform in NATIVEWIND_OS as JSON, compiled as Metro does. */
const postcss = require('postcss');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');
const tailwindcss = require('tailwindcss');

void postcss([tailwindcss(require('../../tailwind.config'))])
  .process('@tailwind base; @tailwind utilities;', { from: undefined })
  .then(({ css }) => console.log(JSON.stringify(cssToReactNativeRuntime(css, { inlineRem: 16 }))));
