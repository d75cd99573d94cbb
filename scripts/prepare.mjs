// npm runs this for `npm pack`, for an install from git, and for every install in a checkout.
// Only the first two need a build.
import path from 'node:path'

import { root, run } from './lib.mjs'

const packing = ['pack', 'publish'].includes(process.env.npm_command)
const asDependency = path.relative(root, process.env.INIT_CWD ?? root).startsWith('..')

// Standard output is left to npm, which prints the tarball's name there.
if (packing) run('npm run build 1>&2')
else if (asDependency) run('node scripts/build-web.mjs && node scripts/build-server.mjs')
