import { Linking } from 'react-native'

export const dial = (number: string): Promise<unknown> => Linking.openURL(`tel:${number}`)
