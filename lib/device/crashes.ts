type Report = (error: unknown, fatal: boolean) => Promise<void>

/** Reports errors that nothing caught, and returns a function that stops doing so. */
export function watchUncaught(report: Report): () => void {
  const original = ErrorUtils.getGlobalHandler()
  // The original handler ends the app on a fatal error, so the report goes first.
  ErrorUtils.setGlobalHandler(
    (error, isFatal) => void report(error, isFatal === true).then(() => original(error, isFatal))
  )
  return () => ErrorUtils.setGlobalHandler(original)
}
