import { spawnSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import fs from 'node:fs'
import path from 'node:path'

export const root = path.resolve(import.meta.dirname, '..')
export const expoEnvironment = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

/** Runs a command from the root, and ends this script if it fails. */
export function run(command, env = process.env) {
  const { status } = spawnSync(command, { cwd: root, env, shell: true, stdio: 'inherit' })
  if (status !== 0) process.exit(status ?? 1)
}

/** The files at or under these paths, which are relative to the root. */
export const filesUnder = (paths) =>
  paths
    .map((each) => path.join(root, each))
    .flatMap((each) =>
      fs.statSync(each).isDirectory()
        ? fs.readdirSync(each, { recursive: true }).map((name) => path.join(each, name))
        : [each]
    )
    .filter((file) => fs.statSync(file).isFile())
    .sort()

/** Does `work` unless it was already done for the same contents of `inputs`. */
export async function whenChanged(stampPath, inputs, work) {
  const hash = createHash('sha256')
  for (const file of inputs) hash.update(path.relative(root, file)).update(fs.readFileSync(file))
  const fingerprint = hash.digest('hex')
  const stamp = path.join(root, stampPath)
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === fingerprint) return
  await work()
  fs.writeFileSync(stamp, fingerprint)
}
