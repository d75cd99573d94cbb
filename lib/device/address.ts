import Constants from 'expo-constants'

const config = Constants.expoConfig
// Under `npm run phone` the server runs on the machine that serves the bundle.
const besideMetro = `http://${config?.hostUri?.split(':')[0] ?? 'localhost'}:${process.env.EXPO_PUBLIC_PORT ?? 4000}`

export const address = {
  server: (config?.extra?.serverUrl as string | undefined) ?? besideMetro,
  /** Makes the next account start on its first screen; a phone keeps no address to forget. */
  forgetScreen: (): void => {}
}
