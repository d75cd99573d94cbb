// Runs a command with TEST_DATABASE_URL set, starting a throwaway PostgreSQL unless it is set already.
import { execFileSync, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import net from 'node:net'
import os from 'node:os'
import path from 'node:path'

const [command, ...commandArguments] = process.argv.slice(2)
const runWith = (variables) =>
  spawnSync(command, commandArguments, { env: { ...process.env, ...variables }, stdio: 'inherit' })
    .status ?? 1

async function freePort() {
  const probe = net.createServer().listen(0, '127.0.0.1')
  await once(probe, 'listening')
  const { port } = probe.address()
  await once(probe.close(), 'close')
  return port
}

// Debian keeps the server's programs off the PATH.
const DEBIAN = '/usr/lib/postgresql'
const programs = fs.existsSync(DEBIAN)
  ? path.join(DEBIAN, fs.readdirSync(DEBIAN).sort().at(-1), 'bin')
  : ''
// PostgreSQL refuses to run as root.
const asOwner = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : []

function execute([program, ...programArguments]) {
  execFileSync(program, programArguments, {
    cwd: os.tmpdir(),
    stdio: ['ignore', 'ignore', 'inherit']
  })
}

if (process.env.TEST_DATABASE_URL) process.exit(runWith({}))

const folder = path.join(os.tmpdir(), `concierge-postgres-${process.pid}`)
const port = await freePort()
const control = [
  ...asOwner,
  path.join(programs, 'pg_ctl'),
  '-D',
  folder,
  '-l',
  path.join(folder, 'log'),
  '-w'
]
execute([
  ...asOwner,
  path.join(programs, 'initdb'),
  '-D',
  folder,
  '-U',
  'postgres',
  '-A',
  'trust',
  '-E',
  'UTF8',
  '--no-sync'
])
execute([...control, '-o', `-p ${port} -k ${folder} -h 127.0.0.1 -N 300`, 'start'])
// Ctrl-C ends the command; this script lives on to stop the database.
process.on('SIGINT', () => {})
process.exitCode = runWith({
  TEST_DATABASE_URL: `postgres://postgres@127.0.0.1:${port}/postgres`,
  TEST_PG_CTL: JSON.stringify(control)
})
execute([...control, '-m', 'immediate', 'stop'])
fs.rmSync(folder, { recursive: true })
