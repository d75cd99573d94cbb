import * as SecureStore from 'expo-secure-store'

const KEY = 'tokens'

/** Where the tokens are kept. */
export const vault = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY),
  write: (value: string): Promise<void> => SecureStore.setItemAsync(KEY, value),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
  /** Runs `work` while no other copy of the app does; a phone has only one. */
  exclusively: <Result>(work: () => Promise<Result>): Promise<Result> => work(),
  onChangedElsewhere: (_listener: () => void): void => {}
}
