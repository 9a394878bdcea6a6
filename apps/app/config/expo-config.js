const { colors } = require('../src/constants/design-tokens.json');
const { version } = require('../package.json');
const usageDescriptions = require('./usage-descriptions.json');

const APP_NAME = 'Rokuscope';
const APPLICATION_ID = 'app.rokuscope';

function defineFont(weight, fileName) {
  return { weight, path: require.resolve(`@expo-google-fonts/${fileName}.ttf`) };
}

// Each font is registered as a family with weights, so fontWeight also applies to the system fallback font for CJK
// text.
const fonts = [
  {
    fontFamily: 'Inter',
    fontDefinitions: [
      defineFont(400, 'inter/400Regular/Inter_400Regular'),
      defineFont(700, 'inter/700Bold/Inter_700Bold'),
    ],
  },
  {
    fontFamily: 'JetBrains Mono',
    fontDefinitions: [defineFont(600, 'jetbrains-mono/600SemiBold/JetBrainsMono_600SemiBold')],
  },
  { fontFamily: 'Fraunces', fontDefinitions: [defineFont(600, 'fraunces/600SemiBold/Fraunces_600SemiBold')] },
];

/**
 * Shared by the release and dev projects, so file paths are absolute.
 * @type {import('expo/config').ExpoConfig}
 */
module.exports = {
  name: APP_NAME,
  slug: 'rokuscope',
  scheme: 'rokuscope',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.background,
  icon: require.resolve('../assets/icon.png'),
  locales: Object.fromEntries(
    Object.entries(usageDescriptions).map(([language, ios]) => [
      language,
      { ios, android: { app_name: ios.CFBundleDisplayName ?? APP_NAME } },
    ]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: { ...usageDescriptions.en, RCTAsyncStorageExcludeFromBackup: false },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: require.resolve('../assets/adaptive-icon.png'),
      backgroundColor: colors.background,
    },
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: [
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  experiments: { reactCompiler: true },
  plugins: [
    require.resolve('./with-async-storage-size'),
    require.resolve('./with-backup-rules'),
    // An app built with Xcode 27 crashes at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-font',
      {
        android: { fonts },
        ios: { fonts: fonts.flatMap((font) => font.fontDefinitions.map(({ path }) => path)) },
      },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(usageDescriptions) }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links Core Motion, so the App Store refuses an upload without this string (ITMS-90683).
        motionUsagePermission: usageDescriptions.en.NSMotionUsageDescription,
      },
    ],
    ['expo-media-library', { granularPermissions: [] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: require.resolve('../assets/splash-icon.png'),
        imageWidth: 160,
        backgroundColor: colors.background,
      },
    ],
    '@maplibre/maplibre-react-native',
  ],
};
