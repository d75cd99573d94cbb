import { useEffect, useRef } from 'react'
import type { ReactElement, ReactNode } from 'react'

import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'

import { colors } from '@/constants/theme'
import { haptics } from '@/lib/device/haptics'

type Props = {
  /** Lists recycle rows, so a row closes when it comes to show another item. */
  itemId: string
  renderActions: (close: () => void) => ReactNode
  children: ReactNode
}

/** Swiping left uncovers the actions. They must also be offered some other way. */
export function Swipeable({ itemId, renderActions, children }: Props): ReactElement {
  const row = useRef<SwipeableMethods>(null)
  useEffect(() => row.current?.reset(), [itemId])
  return (
    <ReanimatedSwipeable
      ref={row}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.white }}
      onSwipeableWillOpen={haptics.select}
      renderRightActions={(_progress, _translation, { close }) => renderActions(close)}>
      {children}
    </ReanimatedSwipeable>
  )
}
