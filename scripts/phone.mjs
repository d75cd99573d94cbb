// Starts the demo and Metro for a phone on the same network.
import { spawn } from 'node:child_process'

import { expoEnvironment, root } from './lib.mjs'

const port = process.env.PORT ?? '4000'
const server = spawn(process.execPath, ['dist/concierge.mjs', 'demo'], {
  cwd: root,
  env: { HOST: '0.0.0.0', ...process.env },
  stdio: ['ignore', 'inherit', 'inherit']
})
const metro = spawn(
  process.execPath,
  ['node_modules/expo/bin/cli', 'start', '--lan', '--go', ...process.argv.slice(2)],
  { cwd: root, env: { ...expoEnvironment, EXPO_PUBLIC_PORT: port }, stdio: 'inherit' }
)

server.on('exit', () => metro.kill())
metro.on('exit', () => server.kill())
process.on('SIGTERM', () => metro.kill())
