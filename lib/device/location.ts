import * as Location from 'expo-location'

import type { Position } from '@/domain/rules/transit'

const WAIT_MS = 4000
// Four decimals are about ten metres, and the server needs to know no better.
const DECIMALS = 4

// A browser would otherwise answer with a position of any age.
const options = { accuracy: Location.Accuracy.Balanced, maximumAge: 60_000 }

/** Null if the phone cannot tell soon, as in a garage or with location switched off. Needs the permission. */
export function currentPosition(): Promise<Position | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, WAIT_MS, null)
    Location.getCurrentPositionAsync({ ...options, mayShowUserSettingsDialog: false })
      .then(
        ({ coords }) =>
          resolve({
            lat: Number(coords.latitude.toFixed(DECIMALS)),
            lng: Number(coords.longitude.toFixed(DECIMALS))
          }),
        () => resolve(null)
      )
      .finally(() => clearTimeout(timer))
  })
}
