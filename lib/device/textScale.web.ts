import type * as Phone from './textScale'

const atStart = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16

export const textScale: typeof Phone.textScale = () => atStart
