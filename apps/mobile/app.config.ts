import type { ExpoConfig } from 'expo/config'
import english from './locales/en.json'

const appId = process.env.APP_ID ?? 'org.example.animaladoption'
const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY

// From src/theme/palettes.ts, which Expo's config loader cannot import.
const brand = '#FF715B'
const lightPage = '#FFF9F0'
const darkPage = '#0D1117'

// `linkPaths` of the shared package. Other pages, such as the web's sign-in, stay in the browser.
const linkPaths = ['/a/', '/app/animals/', '/app/picks', '/app/search']
const server = new URL(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost')
// Both systems verify a site only over https.
const linkHosts = server.protocol === 'https:' ? [server.hostname] : undefined

export default {
  name: english.ios.CFBundleDisplayName,
  slug: 'animal-adoption-listing',
  version: '0.2.0',
  scheme: 'adoption',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', ko: './locales/ko.json' },
  ios: {
    bundleIdentifier: appId,
    associatedDomains: linkHosts?.map(host => `applinks:${host}`),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Without it, Save Image in the share sheet ends the app.
    infoPlist: { NSPhotoLibraryAddUsageDescription: english.ios.NSPhotoLibraryAddUsageDescription },
  },
  android: {
    package: appId,
    intentFilters: linkHosts?.map(host => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: linkPaths.map(pathPrefix => ({ scheme: 'https', host, pathPrefix })),
    })),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: brand,
    },
    // Expo's template and libraries ask for these. The system's photo picker needs no permission,
    // and a coarse position is enough to name a district.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: brand },
  plugins: [
    './plugins/background-launch',
    './plugins/storage-size',
    'expo-background-task',
    [
      'expo-image-picker',
      {
        cameraPermission: english.ios.NSCameraUsageDescription,
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        isIosReducedAccuracyByDefault: true,
        locationFullAccuracyPermission: false,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: brand }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: lightPage,
        dark: { image: './assets/splash-dark.png', backgroundColor: darkPage },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
  ],
  experiments: { baseUrl: '/app' },
  // The map asks this before it mounts, since Android's throws without a key.
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
} satisfies ExpoConfig
