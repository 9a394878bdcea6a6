const { createRunOncePlugin } = require('expo/config-plugins');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

// Android and iOS block cleartext HTTP in a release build.
if (!URL.canParse(apiUrl) || !apiUrl.startsWith('https://')) {
  throw new Error(
    `EXPO_PUBLIC_API_URL (${apiUrl}) must be the server's HTTPS address, such as https://api.example.com. A release build has no default.`,
  );
}

// Expo applies this plugin of the dev workspace to every project that can resolve it, unless it has already run.
const skipDevClientPlugin = createRunOncePlugin((config) => config, 'expo-dev-client');

module.exports = ({ config }) => skipDevClientPlugin({ ...config, ...require('./config/expo-config') });
