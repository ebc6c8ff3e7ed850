import Constants from 'expo-constants';

/** Set when the app is built, from SERVER_URL. */
export const serverAddress = Constants.expoConfig?.extra?.serverUrl;
