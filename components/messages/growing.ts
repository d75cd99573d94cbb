import type { TextInputProps } from 'react-native'

/** What makes a multiline field grow with its text. A phone's does so by itself. */
export const growsWithText: TextInputProps = {}
