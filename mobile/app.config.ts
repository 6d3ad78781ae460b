import type { ExpoConfig } from 'expo/config';

const NAVY = '#112044';
const { CLICKWEIR_API_URL, CLICKWEIR_APP_ID = 'com.clickweir.app', CLICKWEIR_EXPO_PROJECT_ID } = process.env;

const config: ExpoConfig = {
  name: 'Clickweir',
  slug: 'clickweir',
  scheme: 'clickweir',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: NAVY,
  ios: { bundleIdentifier: CLICKWEIR_APP_ID, supportsTablet: true },
  android: { package: CLICKWEIR_APP_ID },
  web: { output: 'single', themeColor: NAVY },
  plugins: ['expo-router'],
  extra: { apiUrl: CLICKWEIR_API_URL, eas: { projectId: CLICKWEIR_EXPO_PROJECT_ID } },
};

export default config;
