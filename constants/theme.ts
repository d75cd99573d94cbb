// Tailwind reads the same file, so a class and a prop always agree.
import colors from './colors.json'

export { colors }
export type ColorName = keyof typeof colors

export const TAB_BAR_HEIGHT = 80
/** On a wide screen the app is a centred column. */
export const COLUMN_WIDTH = 560
export const floatingShadow = '0 0 12px rgba(53, 57, 73, 0.22)'
