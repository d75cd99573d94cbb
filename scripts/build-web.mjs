import fs from 'node:fs'
import path from 'node:path'
import { promisify } from 'node:util'
import zlib from 'node:zlib'

import subsetFont from 'subset-font'

import { expoEnvironment, filesUnder, root, run, whenChanged } from './lib.mjs'

const OUTPUT = 'dist/web'
const sources = filesUnder([
  'app',
  'assets',
  'components',
  'constants',
  'domain',
  'hooks',
  'lib',
  'utils',
  'index.ts',
  'global.css'
]).filter((file) => !/\.test\.|\/testing\//.test(file))
const settings = filesUnder([
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'tailwind.config.js',
  'package-lock.json',
  'scripts/build-web.mjs'
])

/** Keeps only the icons that the source names. */
async function subsetIcons() {
  const glyphs = JSON.parse(
    fs.readFileSync(
      path.join(
        root,
        'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json'
      )
    )
  )
  const quoted = sources.flatMap(
    (file) => fs.readFileSync(file, 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? []
  )
  const used = quoted.flatMap((name) => [glyphs[name], glyphs[`${name}-outline`]]).filter(Boolean)
  const font = filesUnder([OUTPUT]).find((file) => /Ionicons.*\.ttf$/.test(file))
  fs.writeFileSync(
    font,
    await subsetFont(fs.readFileSync(font), String.fromCodePoint(...new Set(used)))
  )
}

async function compress(file) {
  const content = fs.readFileSync(file)
  const quality = Number(process.env.BROTLI_QUALITY ?? zlib.constants.BROTLI_MAX_QUALITY)
  fs.writeFileSync(
    `${file}.br`,
    await promisify(zlib.brotliCompress)(content, {
      params: { [zlib.constants.BROTLI_PARAM_QUALITY]: quality }
    })
  )
  // Browsers ask for Brotli only over HTTPS and on localhost.
  fs.writeFileSync(`${file}.gz`, await promisify(zlib.gzip)(content))
}

await whenChanged('dist/web.stamp', [...sources, ...settings], async () => {
  console.log('Building the web app. The first time takes about a minute.')
  run(`npx expo export --platform web --output-dir ${OUTPUT}`, expoEnvironment)
  await subsetIcons()
  // The QR scanner would otherwise fetch this from a CDN.
  fs.copyFileSync(
    path.join(root, 'node_modules/zxing-wasm/dist/reader/zxing_reader.wasm'),
    path.join(root, OUTPUT, 'zxing_reader.wasm')
  )
  await Promise.all(
    filesUnder([OUTPUT])
      .filter((file) => /\.(js|css|html|ttf|wasm)$/.test(file))
      .map(compress)
  )
})
