import type { ExpoConfig } from 'expo/config'

const config: ExpoConfig = {
  name: 'Concierge',
  slug: 'residence-concierge',
  scheme: 'concierge',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: process.env.APP_ID ?? 'example.residence.concierge',
    supportsTablet: true
  },
  android: { package: process.env.APP_ID ?? 'example.residence.concierge' },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  // The API's routes are at the root, so the web app lives under /app/.
  experiments: { baseUrl: '/app' },
  extra: { serverUrl: process.env.SERVER_URL },
  plugins: [
    'expo-secure-store',
    'expo-notifications',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/icon.png', imageWidth: 120, backgroundColor: '#353949' }
    ],
    [
      'expo-calendar',
      { calendarPermission: 'Your bookings are added to your calendar when you ask.' }
    ]
  ]
}

export default config
