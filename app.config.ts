import type { ExpoConfig } from 'expo/config';

const APP_ID = 'com.baycrumb.app';

// Expo compiles this file alone, so it cannot import the palette. A test keeps the two in step.
const NAVY = '#172033';
const BLUE = '#3563E9';

const LOCATION_REASON =
  'Baycrumb uses your location to save where you parked and lead you back, only while it is open.';
const MOTION_REASON =
  'Baycrumb counts your steps and senses your level, so it can lead you back in an underground car park.';
const CAMERA_REASON = 'Baycrumb uses the camera for a photo of your spot. It stays on this phone.';

const config: ExpoConfig = {
  name: 'Baycrumb',
  slug: 'baycrumb',
  scheme: 'baycrumb',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    // Controls arrived in iOS 18.
    deploymentTarget: '18.0',
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          // expo-widgets writes to the app group's UserDefaults, and declares no reason itself.
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: NAVY,
    },
    permissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      // Without it expo-sensors samples at about 5 Hz, too slowly to follow a turn.
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.POST_PROMOTED_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      // Without it a reminder can be an hour late.
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ],
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Plugins listed first run last. These three change what the libraries below generate.
    './plugins/withoutPush.ts',
    './plugins/withControl.ts',
    './plugins/withSwiftSources.ts',

    './plugins/withoutDeviceTransfer.ts',
    './plugins/withPendingLinks.ts',
    './plugins/withShortcuts.ts',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: [
          {
            name: 'ParkingWidget',
            displayName: 'Baycrumb',
            description: 'Where your car is, and the time left on the meter.',
            ios: {
              supportedFamilies: [
                'systemSmall',
                'systemMedium',
                'accessoryRectangular',
                'accessoryCircular',
                'accessoryInline',
              ],
            },
          },
        ],
      },
    ],
    // An app built with Xcode 27 fails at launch unless it uses scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: MOTION_REASON,
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_REASON }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BLUE }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 128, backgroundColor: NAVY },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY }],
  ],
};

export default config;
