import fs from 'node:fs'
import path from 'node:path'

import { build } from 'esbuild'

import { root } from './lib.mjs'

await build({
  absWorkingDir: root,
  entryPoints: ['server/main.ts'],
  outfile: 'dist/concierge.mjs',
  bundle: true,
  packages: 'external',
  alias: { '@': '.' },
  platform: 'node',
  format: 'esm',
  banner: { js: '#!/usr/bin/env node' }
})
fs.rmSync(path.join(root, 'dist/migrations'), { recursive: true, force: true })
fs.cpSync(path.join(root, 'db/migrations'), path.join(root, 'dist/migrations'), { recursive: true })
