import { fileURLToPath } from 'node:url'

import { runCommandLine } from './cli'
import { loggableError } from './http/errors'

// The source and the bundle are both one folder below the package's root.
const webFolder = fileURLToPath(new URL('../dist/web', import.meta.url))

runCommandLine(process.argv.slice(2), { webFolder }).catch((error: Error) => {
  // Exiting at once could cut a long list of problems short.
  process.stderr.write(`${loggableError(error).message}\n`, () => process.exit(1))
})
