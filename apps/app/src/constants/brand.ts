import Constants from 'expo-constants';

export const APP_NAME = 'Rokuscope';

export const APP_VERSION = Constants.expoConfig?.version ?? '';
