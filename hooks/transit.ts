import { useEffect } from 'react'

import { useIsFocused } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'

import type { DepartureBoard } from '@/domain/contracts/transit'
import { request } from '@/lib/api/request'
import { currentPosition } from '@/lib/device/location'
import type { PermissionState } from '@/lib/device/permissions'

import type { Read } from './queries'

const REFRESH_MS = 60_000

/** The position is not part of the key: none is stored, and the last answer shows offline wherever the phone is. */
export function useDepartures(location: PermissionState | undefined): Read<DepartureBoard> {
  const isShown = useIsFocused() && location !== undefined
  const read = useQuery({
    queryKey: ['GET /transit/departures'],
    queryFn: async () =>
      request('GET /transit/departures', {
        query: (location === 'granted' && (await currentPosition())) || {}
      }),
    enabled: isShown,
    refetchInterval: REFRESH_MS
  })
  const { refetch } = read
  useEffect(() => {
    if (isShown) void refetch()
  }, [isShown, location, refetch])
  return read
}
