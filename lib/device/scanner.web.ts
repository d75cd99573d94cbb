import type * as Detector from 'barcode-detector'
import { CameraView } from 'expo-camera'

import type * as Phone from './scanner'

// The CommonJS build installs the global detector that expo-camera prefers. The ES build is the
// one that expo-camera loads lazily, and Metro would move a module in two files into the first load.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const { prepareZXingModule }: typeof Detector = require('barcode-detector')

// It would otherwise fetch its reader from a CDN.
prepareZXingModule({ overrides: { locateFile: () => '/app/zxing_reader.wasm' } })

export const ScannerView: typeof Phone.ScannerView = CameraView
