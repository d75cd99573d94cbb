import { useWindowDimensions } from 'react-native'

import { COLUMN_WIDTH } from '@/constants/theme'
import { textScale } from '@/lib/device/textScale'

const ROOMY_WIDTH = 350

/** True on a narrow phone or with large text, where side-by-side parts must stack. */
export function useCramped(): boolean {
  const { width } = useWindowDimensions()
  return Math.min(width, COLUMN_WIDTH) / textScale() < ROOMY_WIDTH
}
