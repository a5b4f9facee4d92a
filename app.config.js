const path = require('node:path');

const withAccentColor = require('./plugins/with-accent-color');
const withoutBackgroundFetch = require('./plugins/without-background-fetch');

const IDENTIFIER = 'app.outpaw.mobile';
const INK = '#0B0B0B';

// Apple's reason codes for the calls that React Native and the Expo modules make.
const REASONS_BY_API_CATEGORY = {
  DiskSpace: ['E174.1', '85F4.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

// Keep these in step with `legal.privacy` in locales/en.json.
const COLLECTED_DATA_TYPES = [
  'CoarseLocation',
  'DeviceID',
  'EmailAddress',
  'Fitness',
  'Name',
  'OtherUserContent',
  'PhoneNumber',
  'PhotosorVideos',
  'PreciseLocation',
  'SearchHistory',
  'UserID',
];

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map(dataType => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};

// Absolute, because the dev entry points use this configuration from their own directories.
function getBrandImagePath(fileName) {
  return path.join(__dirname, 'assets/brand', fileName);
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Outpaw',
  slug: 'outpaw',
  version: '1.0.0',
  scheme: 'outpaw',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getBrandImagePath('icon.png'),
  experiments: { typedRoutes: true },
  ios: {
    bundleIdentifier: IDENTIFIER,
    config: { usesNonExemptEncryption: false },
    privacyManifests,
  },
  android: {
    package: IDENTIFIER,
    // Walk routes must not leave the device.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: getBrandImagePath('adaptive-icon.png'),
      monochromeImage: getBrandImagePath('adaptive-icon.png'),
      backgroundColor: INK,
    },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.ACCESS_WIFI_STATE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    withoutBackgroundFetch,
    [withAccentColor, { light: '#067647', dark: '#47CD89' }],
    ['expo-router', { sitemap: false }],
    // The text is English, so a phone in a right-to-left language must not mirror the screens.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      { image: getBrandImagePath('splash.png'), imageWidth: 160, backgroundColor: INK },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Outpaw uses your location to show what is near you, to check you in and to measure your walks.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown. The library links CoreMotion, so the App Store refuses a build without it.
        motionUsagePermission: 'Outpaw measures walks by location and does not read motion data.',
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Outpaw uses the photos you choose for your pets, events and profile.',
        cameraPermission: 'Outpaw uses the camera when you take a photo of a pet, event or place.',
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Outpaw adds the events you choose to your calendar.',
        remindersPermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: getBrandImagePath('notification-icon.png'),
        color: INK,
        defaultChannel: 'events',
        enableBackgroundRemoteNotifications: true,
      },
    ],
  ],
};
