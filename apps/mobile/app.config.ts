import type { ExpoConfig } from 'expo/config';

const API_URL = process.env.API_URL;
const SENTRY_DSN = process.env.SENTRY_DSN;
const GOOGLE_MAPS_IOS_API_KEY = process.env.GOOGLE_MAPS_IOS_API_KEY;
const GOOGLE_MAPS_ANDROID_API_KEY = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

if (!API_URL) {
  throw new Error('API_URL must be set to the origin of the server, such as https://jianlin.example');
}

const APPLICATION_ID = 'com.jianlin.app';
const MAP_APP_SCHEMES = {
  ios: ['maps', 'comgooglemaps', 'iosamap', 'baidumap', 'waze'],
  android: ['google.navigation', 'amapuri', 'baidumap', 'waze'],
};
const FONT_NAMES = [
  'NotoSansSC-Regular',
  'NotoSansSC-Medium',
  'NotoSansSC-Bold',
  'NotoSansKhmer-Bold',
  'Poppins-SemiBold',
];

const config: ExpoConfig = {
  name: '柬邻',
  slug: 'jianlin',
  scheme: 'jianlin',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'zh-Hans', LSApplicationQueriesSchemes: MAP_APP_SCHEMES.ios },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: '#0A7759' },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    '@sentry/react-native/expo',
    ['expo-font', { fonts: FONT_NAMES.map((name) => `./assets/fonts/${name}.ttf`) }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#FAF8F3',
        dark: { backgroundColor: '#101311' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: '柬邻用你的位置按距离排序和显示距离。位置只在本机保存 24 小时。',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: '柬邻需要读取你选择的照片，用于发布内容。',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'react-native-maps',
      { iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_API_KEY, androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY },
    ],
    ['./plugins/with-queried-schemes', MAP_APP_SCHEMES.android],
  ],
  experiments: { typedRoutes: true },
  extra: {
    apiUrl: new URL(API_URL).origin,
    sentryDsn: SENTRY_DSN,
    hasMapsKey: { ios: Boolean(GOOGLE_MAPS_IOS_API_KEY), android: Boolean(GOOGLE_MAPS_ANDROID_API_KEY) },
  },
};

export default config;
