import type {
  AccessAttempt,
  AccessPoint,
  AccessPointInput,
  ElevatorInput,
  ManagedAccessPoint
} from '@/domain/contracts/doors'
import { request } from '@/lib/api/request'
import type { Answer } from '@/lib/api/request'
import { command } from '@/lib/command'

import { readOnce, useList, useRead } from './queries'
import type { PagedRead, Read } from './queries'

export type Doors = Answer<'GET /access-points'>

const live = { refreshOn: ['catalog.changed' as const] }

export const useDoors = (): Read<Doors> => useRead('GET /access-points', {}, live)

export const readDoors = (): Promise<Doors> => readOnce('GET /access-points', {}, live)

/** So that Access has its buttons to show offline. If this fails, Access asks again. */
export const storeDoors = (): void => void readDoors().catch(() => {})

export const openDoor = ({ id, name }: AccessPoint): Promise<unknown> =>
  command(
    () => request('POST /access-points/:id/open', { params: { id } }),
    () => ({ title: `${name} opened` })
  )

export const useAccessLog = (): PagedRead<AccessAttempt> => useList('GET /access-log', {})

export const useManagedDoors = (): PagedRead<ManagedAccessPoint> =>
  useList('GET /manage/access-points', {}, { refreshOn: ['catalog.changed'] })

export const saveDoor = (id: string | undefined, body: AccessPointInput): Promise<AccessPoint> =>
  id
    ? request('PUT /access-points/:id', { params: { id }, body })
    : request('POST /access-points', { body })

export const addElevator = (body: ElevatorInput): Promise<{ items: AccessPoint[] }> =>
  request('POST /access-points/elevator', { body })

export const setDoorActive = ({ id, name }: AccessPoint, active: boolean): Promise<unknown> =>
  command(
    () => request('PUT /access-points/:id/active', { params: { id }, body: { active } }),
    () => ({ title: `${name} ${active ? 'is back in use' : 'retired'}` })
  )
