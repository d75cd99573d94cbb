import type * as Phone from './vault'

const KEY = 'tokens'

export const vault: typeof Phone.vault = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  clear: async () => localStorage.removeItem(KEY),
  // Web Locks exist only on HTTPS and localhost; elsewhere the server's grace period covers a tie.
  exclusively: async (work) => (navigator.locks ? navigator.locks.request(KEY, work) : work()),
  onChangedElsewhere: (listener) =>
    addEventListener('storage', (event) => event.key === KEY && listener())
}
