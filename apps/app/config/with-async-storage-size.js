const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises Android's default total of 6 MB, which years of play sessions would exceed. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((entry) => entry.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: '512' },
    ];
    return gradleConfig;
  });
};
