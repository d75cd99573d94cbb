import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'

/** Phones draw their own. */
export const backButton: NativeStackNavigationOptions['headerLeft'] = undefined
