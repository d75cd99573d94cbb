// The phone bundles catch imports that only the web build accepts.
import { expoEnvironment, run } from './lib.mjs'

// Hermes's compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : ''
run(
  `npx expo export --platform ios --platform android --output-dir .expo/native ${bytecode}`,
  expoEnvironment
)
