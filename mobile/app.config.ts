import type { ExpoConfig } from 'expo/config';

const NAVY = '#112044';
const BLUE = '#1A56DB';
const APP_ID = process.env.CLICKWEIR_APP_ID ?? 'com.clickweir.app';

const config: ExpoConfig = {
  name: 'Clickweir',
  slug: 'clickweir',
  scheme: 'clickweir',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: NAVY,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: 'Clickweir needs this to reach a server on your own network.',
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.CLICKWEIR_GOOGLE_SERVICES_FILE,
    // The cache holds visitors and leads, which have no place in a phone's cloud backup.
    allowBackup: false,
    // Expo's template asks for these, and the app needs none of them.
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: NAVY,
    },
  },
  web: { output: 'single', themeColor: NAVY, favicon: './assets/favicon.png' },
  locales: {
    'pt-BR': {
      ios: {
        NSFaceIDUsageDescription: 'O Clickweir usa o Face ID para desbloquear o app.',
        NSLocalNetworkUsageDescription: 'O Clickweir precisa disto para acessar um servidor na sua rede.',
      },
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-build-properties',
      {
        // An app built with the iOS 27 SDK does not launch without the scene life cycle, which Expo SDK 57 leaves off.
        ios: { enableSceneSupport: true },
        // Android cannot allow plain HTTP for a local network alone, so `parseServerAddress` refuses it for any other.
        android: { usesCleartextTraffic: true },
      },
    ],
    'expo-web-browser',
    ['expo-localization', { supportedLocales: ['en', 'pt-BR'] }],
    ['expo-local-authentication', { faceIDPermission: 'Clickweir uses Face ID to unlock the app.' }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BLUE }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 120, backgroundColor: NAVY }],
  ],
  experiments: { typedRoutes: true },
  extra: { apiUrl: process.env.CLICKWEIR_API_URL, eas: { projectId: process.env.CLICKWEIR_EXPO_PROJECT_ID } },
};

export default config;
