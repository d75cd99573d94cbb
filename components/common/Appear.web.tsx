import { View } from 'react-native'

import type * as Phone from './Appear'

export const Appear: typeof Phone.Appear = ({ children }) => (
  <View className="motion-safe:animate-appear">{children}</View>
)
