if (!URL.canParse(process.env.EXPO_PUBLIC_API_URL)) {
  throw new Error(
    `EXPO_PUBLIC_API_URL (${process.env.EXPO_PUBLIC_API_URL}) must be the server's address, such as https://api.example.com. A release build has no default.`,
  );
}

module.exports = require('./config/expo-config');
