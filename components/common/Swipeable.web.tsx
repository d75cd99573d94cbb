import { useEffect, useRef } from 'react'

import type * as Phone from './Swipeable'

const track = {
  display: 'flex',
  overflowX: 'auto',
  scrollSnapType: 'x mandatory',
  scrollbarWidth: 'none',
  overscrollBehaviorX: 'contain'
} as const
// With no width at all, as in a hidden tab, the browser would snap to the actions instead.
const front = {
  display: 'grid',
  gridTemplateColumns: '100%',
  flex: '0 0 100%',
  minWidth: 1,
  scrollSnapAlign: 'start'
}
const behind = { display: 'flex', flex: 'none', scrollSnapAlign: 'end' }

export const Swipeable: typeof Phone.Swipeable = ({ itemId, renderActions, children }) => {
  const row = useRef<HTMLDivElement>(null)
  const isOpen = useRef(false)
  const close = (): void => void (isOpen.current && row.current?.scrollTo({ left: 0 }))
  useEffect(close, [itemId])
  return (
    <div
      ref={row}
      style={track}
      onScroll={({ currentTarget }) => (isOpen.current = currentTarget.scrollLeft > 0)}>
      <div style={front}>{children}</div>
      <div style={behind} onClick={close}>
        {renderActions(() => {})}
      </div>
    </div>
  )
}
