import { onlineManager } from '@tanstack/react-query';
import { Asset } from 'expo-asset';
import { BackHandler, Dimensions, TextInput } from 'react-native';
import { i18n } from '@/i18n/i18n';

declare global {
  /** Set by the screenshots that emulate a larger text size. */
  var previewFontScale: number | undefined;
}

// A phone build embeds these fonts through the expo-font config plugin.
const FONTS: [family: string, weight: string, asset: number][] = [
  ['Inter', '400', require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf')],
  ['Inter', '700', require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf')],
  [
    'JetBrains Mono',
    '600',
    require('@expo-google-fonts/jetbrains-mono/600SemiBold/JetBrainsMono_600SemiBold.ttf'),
  ],
  ['Fraunces', '600', require('@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf')],
  ['Ionicons', '400', require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf')],
];

const styleRules = [
  ...FONTS.map(
    ([family, weight, asset]) =>
      `@font-face { font-family: "${family}"; font-weight: ${weight}; src: url("${Asset.fromModule(asset).uri}"); }`,
  ),
  // A browser can scroll an overflow: hidden element, for example on focus. overflow: clip prevents that, as on a
  // phone.
  '.overflow-hidden, [style*="overflow: hidden"]:has([role=dialog]) { overflow: clip !important; }',
  'input, textarea { outline: none; }',
];
document.head.append(Object.assign(document.createElement('style'), { textContent: styleRules.join('\n') }));

// A browser would otherwise fetch a font on its first use, which can be offline.
for (const [family, weight] of FONTS) document.fonts.load(`${weight} 1em "${family}"`).catch(console.warn);

// react-native-web always reports a font scale of 1.
Dimensions.get('window').fontScale = globalThis.previewFontScale ?? 1;

// The page language selects the regional forms of CJK glyphs.
document.documentElement.lang = i18n.language;
i18n.on('languageChanged', (language) => (document.documentElement.lang = language));

// In Chromium, NetInfo listens only to navigator.connection, which can miss these transitions.
addEventListener('online', () => onlineManager.setOnline(true));
addEventListener('offline', () => onlineManager.setOnline(false));

// The sheet library calls this function, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

// The Escape key stands in for Android's back button.
const backListeners: (() => unknown)[] = [];
Object.assign(BackHandler, {
  addEventListener(_eventName: string, listener: () => unknown) {
    backListeners.push(listener);
    return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
  },
});
addEventListener('keyup', ({ key }) => key === 'Escape' && backListeners.at(-1)?.());
