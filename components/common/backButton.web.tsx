import { HeaderBackButton } from '@react-navigation/elements'
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'

import { goBack } from '@/lib/navigation'

/** The stack's own is 30 points wide on the web, too small for a thumb. */
export const backButton: NativeStackNavigationOptions['headerLeft'] = ({ canGoBack, ...props }) =>
  canGoBack && (
    <HeaderBackButton
      {...props}
      onPress={goBack}
      style={{ width: 44, height: 44, marginHorizontal: 4, justifyContent: 'center' }}
    />
  )
