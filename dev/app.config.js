const appConfig = require('../apps/app/config/expo-config');

module.exports = { ...appConfig, platforms: [...appConfig.platforms, 'web'] };
