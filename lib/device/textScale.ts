import { PixelRatio } from 'react-native'

/** 1 at the default text size, 2 at 200%. */
export const textScale = (): number => PixelRatio.getFontScale()
