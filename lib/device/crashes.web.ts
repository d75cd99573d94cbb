import type * as Phone from './crashes'

export const watchUncaught: typeof Phone.watchUncaught = (report) => {
  const watching = new AbortController()
  const { signal } = watching
  addEventListener('error', (event) => void report(event.error ?? event.message, false), { signal })
  addEventListener('unhandledrejection', (event) => void report(event.reason, false), { signal })
  return () => watching.abort()
}
