import { spawn } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import { createRequire } from 'node:module'
import os from 'node:os'
import path from 'node:path'
import { pathToFileURL } from 'node:url'

import { onTestFinished } from 'vitest'

const serverFolder = path.resolve(import.meta.dirname, '..')
const tsx = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href

export function scratchFolder() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'concierge-folder-'))
  onTestFinished(() => fs.rmSync(folder, { recursive: true, force: true }))
  return folder
}

/** The `concierge` command in an empty folder, with none of this process's settings. */
export function commandLine() {
  const folder = scratchFolder()

  function start(args: string[], settings = {}) {
    const child = spawn(
      process.execPath,
      ['--import', tsx, path.join(serverFolder, 'main.ts'), ...args],
      {
        cwd: folder,
        env: { TSX_TSCONFIG_PATH: path.join(serverFolder, 'tsconfig.json'), PORT: '0', ...settings }
      }
    )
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
