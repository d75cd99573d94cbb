import { spawn } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import { buildSync } from 'esbuild'
import { onTestFinished } from 'vitest'

const root = path.resolve(import.meta.dirname, '../..')
// These processes end before optimising the database's WebAssembly would pay.
const BASELINE_WASM = ['--no-wasm-tier-up', '--no-wasm-dynamic-tiering']

export function scratchFolder() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'concierge-folder-'))
  onTestFinished(() => fs.rmSync(folder, { recursive: true, force: true }))
  return folder
}

/** One file, as it ships, starts in a third of the time that the source takes. */
function bundle() {
  const folder = scratchFolder()
  const outfile = path.join(folder, 'concierge.mjs')
  buildSync({
    absWorkingDir: root,
    entryPoints: ['server/main.ts'],
    outfile,
    bundle: true,
    packages: 'external',
    alias: { '@': '.' },
    platform: 'node',
    format: 'esm'
  })
  for (const beside of ['node_modules', 'db/migrations'])
    fs.symlinkSync(path.join(root, beside), path.join(folder, path.basename(beside)), 'junction')
  return outfile
}

/** The `concierge` command in an empty folder, with none of this process's settings. */
export function commandLine() {
  const folder = scratchFolder()
  const program = bundle()

  function start(args: string[], settings = {}) {
    const child = spawn(process.execPath, [...BASELINE_WASM, program, ...args], {
      cwd: folder,
      env: { PORT: '0', ...settings }
    })
    const printed = { output: '' }
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (chunk) => (printed.output += chunk))
    const ended = once(child, 'close').then(([status]) => ({ status, ...printed }))
    onTestFinished(async () => {
      child.kill('SIGKILL')
      await ended
    })
    return { child, printed, ended }
  }

  return {
    folder,
    write: (name: string, content: string) => fs.writeFileSync(path.join(folder, name), content),
    /** Gives `{ status, output }`. */
    run: (args: string[], settings = {}) => start(args, settings).ended,
    async listen(command: string, settings = {}) {
      const { child, printed, ended } = start([command], settings)
      const origin = await new Promise<string>((resolve, reject) => {
        child.stdout.on('data', () => {
          const ready = /is ready at (\S+)\/app\//.exec(printed.output)
          if (ready) resolve(ready[1])
        })
        ended.then(({ output }) => reject(new Error(output)))
      })
      return {
        origin,
        stop() {
          child.kill()
          return ended
        }
      }
    }
  }
}
