import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.paddlekin';

const environment = process.env as Record<string, string | undefined>;

// Library manifests add these. WRITE_EXTERNAL_STORAGE stays, because the camera needs it before Android 10.
const UNUSED_ANDROID_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'SYSTEM_ALERT_WINDOW',
];

const config: ExpoConfig = {
  name: 'Paddlekin',
  slug: 'paddlekin',
  scheme: 'paddlekin',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#5CD0D0' },
    // The offline copy holds photos of children and a sign-in.
    allowBackup: false,
    // Without it, Android 12 and later may deliver a reminder late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    'expo-asset',
    'expo-font',
    'expo-sqlite',
    'expo-video',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FBF5EA',
        dark: { backgroundColor: '#0C1F28' },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Paddlekin uses the camera for passport photos and for clips that you send to your coach.',
        microphonePermission: 'Paddlekin records sound with the clips that you film for your coach.',
        photosPermission:
          'Paddlekin lets you choose photos and clips for the passport, your coach and the community.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Paddlekin uses your location to show pools near you. It never leaves this device.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#08717F' }],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: environment.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: environment.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    [
      '@sentry/react-native/expo',
      { organization: environment.SENTRY_ORG, project: environment.SENTRY_PROJECT },
    ],
  ],
};

export default config;
