import fc from 'fast-check'
import { expect, test } from 'vitest'

import { anonymise } from './diagnostics'

test.each([
  ['Lost wss://alder.test/ws?token=abc&x=1 twice', 'Lost wss://alder.test/ws twice'],
  ['GET /transit/departures?lat=40.7&lng=-73.9', 'GET /transit/departures'],
  [
    'at Home (https://alder.test/index.bundle?user=7:12:34)',
    'at Home (https://alder.test/index.bundle:12:34)'
  ],
  ['No parcel 0b9f6f0e-52c1-4a0e-9f53-0d6f2f6f7a11', 'No parcel <id>'],
  ['Sent Bearer abc.def', 'Sent Bearer <token>'],
  ['maya@example.com, +12025550141 or (202) 555-0141', '<email>, <phone> or <phone>'],
  ['No stop near 40.74123,-73.99011', 'No stop near <number>,<number>']
])('%s loses what identifies', (text, left) => expect(anonymise(text, 500)).toBe(left))

test.each([
  'at useSyncExternalStoreWithSelector (https://alder.test/app/index-0123456789abcdef0123456789abcdef.js:1:20345)',
  'render@main.jsbundle:10:200'
])('the frame %s is kept', (frame) => expect(anonymise(frame, 500)).toBe(frame))

test('no access token survives', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 32, maxLength: 32 }), (bytes) => {
      const token = Buffer.from(bytes).toString('base64url')
      expect(anonymise(`Bad token "${token}"`, 500)).toBe('Bad token "<token>"')
    }),
    { seed: 1 }
  )
})

test('a cut never leaves half a character', () => expect(anonymise('ab😀', 3)).toBe('ab'))
