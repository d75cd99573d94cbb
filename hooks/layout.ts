import { useWindowDimensions } from 'react-native'

import { COLUMN_WIDTH } from '@/constants/theme'
import { textScale } from '@/lib/device/textScale'

const ROOMY_WIDTH = 350
/** Below this, three times such as "12:30 PM" no longer fit side by side. */
const THREE_TIMES_WIDTH = 260

/** The column's width, as if the text had its normal size. */
function useWidthForText(): number {
  const { width } = useWindowDimensions()
  return Math.min(width, COLUMN_WIDTH) / textScale()
}

/** True on a narrow phone or with large text, where side-by-side parts must stack. */
export const useCramped = (): boolean => useWidthForText() < ROOMY_WIDTH

/** How many times fit in a row of a grid without breaking. */
export function useTimeColumns(): number {
  const width = useWidthForText()
  return width < THREE_TIMES_WIDTH ? 2 : width < ROOMY_WIDTH ? 3 : 4
}
