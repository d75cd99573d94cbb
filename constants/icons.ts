import type glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json'

/** The web build keeps only the icons whose names, with or without "-outline", are quoted in the source. */
export type IconName = keyof typeof glyphs

export const outlined = (name: string): IconName => `${name}-outline` as IconName
