import type { ExpoConfig } from 'expo/config'

const cameraPermission = 'The camera scans visitor passes and photographs parcels at the desk.'
const microphonePermission =
  'The microphone carries your voice in calls with the desk and your neighbours.'

// Posts and messages have an author, so they are linked to the user. Crash reports are not.
const linkedData = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'PhysicalAddress',
  'UserID',
  'DeviceID',
  'Contacts',
  'EmailsOrTextMessages',
  'OtherUserContent',
  'PhotosorVideos',
  'PurchaseHistory',
  'Health',
  'ProductInteraction'
]
const personalisingData = ['PurchaseHistory', 'Health', 'ProductInteraction']

const collectedData = [...linkedData, 'CrashData'].map((type) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: linkedData.includes(type),
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: [
    'AppFunctionality',
    ...(personalisingData.includes(type) ? ['ProductPersonalization'] : [])
  ].map((purpose) => `NSPrivacyCollectedDataTypePurpose${purpose}`)
}))

// The reasons that React Native and the Expo modules give in their own manifests.
const accessedApis = Object.entries({
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1', '85F4.1']
}).map(([category, reasons]) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons
}))

const config: ExpoConfig = {
  name: 'Concierge',
  slug: 'residence-concierge',
  scheme: 'concierge',
  version: '0.1.0',
  orientation: 'portrait',
  // Android follows this only with expo-system-ui installed.
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: process.env.APP_ID ?? 'example.residence.concierge',
    supportsTablet: true,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: collectedData,
      NSPrivacyAccessedAPITypes: accessedApis
    }
  },
  android: {
    package: process.env.APP_ID ?? 'example.residence.concierge',
    // Android's push token comes from the operator's own project.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // Libraries ask for these, and the app uses none of them.
    blockedPermissions: [
      'WRITE_CONTACTS',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE'
    ].map((name) => `android.permission.${name}`)
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  // The API's routes are at the root, so the web app lives under /app/.
  experiments: { baseUrl: '/app' },
  extra: { serverUrl: process.env.SERVER_URL },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-notifications',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/icon.png', imageWidth: 120, backgroundColor: '#353949' }
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Your bookings are added to your calendar when you ask.',
        remindersPermission: false
      }
    ],
    ['expo-camera', { cameraPermission, microphonePermission }],
    [
      'expo-contacts',
      { contactsPermission: "Choose a guest's name and number for a visitor pass." }
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location finds the transit stops nearest to you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false
      }
    ],
    ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }]
  ]
}

export default config
