import type { User } from '@/domain/contracts/auth'
import type {
  ChargePeriod,
  MoveOutPreview,
  StaffInput,
  UnitDetail,
  UnitInput
} from '@/domain/contracts/manage'
import type { Unit } from '@/domain/contracts/people'
import { request } from '@/lib/api/request'
import { saveFile } from '@/lib/device/files'

import { useList, useRead } from './queries'
import type { PagedRead, Read } from './queries'
import { useAccount } from './session'

type SavedUnit = Omit<UnitDetail, 'households'>

export const useCanManage = (): boolean => useAccount().user.permissions.includes('manage')

export const useUnitsInUse = (search: string): PagedRead<Unit> =>
  useList(
    'GET /units',
    { query: { search } },
    { refreshOn: ['catalog.changed'], keep: !search, holdPrevious: true }
  )

export const useRetiredUnits = (): PagedRead<SavedUnit> =>
  useList('GET /retired-units', {}, { refreshOn: ['catalog.changed'] })

export const useUnit = (id: string): Read<UnitDetail> =>
  useRead('GET /units/:id', { params: { id } }, { refreshOn: ['catalog.changed'] })

export const saveUnit = (id: string | undefined, body: UnitInput): Promise<SavedUnit> =>
  id ? request('PUT /units/:id', { params: { id }, body }) : request('POST /units', { body })

export const retireUnit = (id: string): Promise<SavedUnit> =>
  request('POST /units/:id/retire', { params: { id } })

export const restoreUnit = (id: string): Promise<SavedUnit> =>
  request('POST /units/:id/restore', { params: { id } })

export const useMoveOutPreview = (id: string): Read<MoveOutPreview> =>
  useRead('GET /households/:id/move-out', { params: { id } }, { keep: false })

export const moveOut = (id: string): Promise<unknown> =>
  request('POST /households/:id/move-out', { params: { id } })

export const removePerson = (id: string, userId: string): Promise<unknown> =>
  request('DELETE /households/:id/people/:userId', { params: { id, userId } })

export const useStaff = (): PagedRead<User> => useList('GET /staff', {})

export const addStaff = (body: StaffInput): Promise<User> => request('POST /staff', { body })

export const setCanManage = (id: string, canManage: boolean): Promise<User> =>
  request('PATCH /staff/:id', { params: { id }, body: { canManage } })

export const removeStaff = (id: string): Promise<unknown> =>
  request('DELETE /staff/:id', { params: { id } })

export async function exportCharges(query: ChargePeriod): Promise<void> {
  const csv = await request('GET /charges.csv', { query })
  await saveFile({
    name: `charges-${query.from}-to-${query.to}.csv`,
    mediaType: 'text/csv',
    // Reading the answer as text can drop the byte-order mark that Excel needs.
    content: csv.replace(/^\uFEFF?/, '\uFEFF')
  })
}
