import type { UseQueryResult } from '@tanstack/react-query'
import type { z } from 'zod'

import type { User } from '@/domain/contracts/auth'
import type { IntakeInput, Parcel, releaseInput } from '@/domain/contracts/parcels'
import type { approvalInput, Unit } from '@/domain/contracts/people'
import { request } from '@/lib/api/request'

import { useList, useRead } from './queries'
import type { PagedRead, Read } from './queries'

const UNITS_SHOWN = 5

export const useUnitSearch = (search: string): UseQueryResult<{ items: Unit[]; next?: string }> =>
  useRead(
    'GET /units',
    { query: { search, limit: UNITS_SHOWN } },
    { keep: false, enabled: search !== '' }
  )

export const useParcelsAtDesk = (unitId: string | undefined): PagedRead<Parcel> =>
  useList(
    'GET /desk/parcels',
    { query: { unitId } },
    { refreshOn: ['queue.changed'], keep: !unitId }
  )

export const useExpectedParcels = (unitId: string | undefined): Read<Parcel[]> =>
  useList(
    'GET /desk/parcels',
    { query: { status: 'expected', unitId } },
    { refreshOn: ['queue.changed'], keep: false, enabled: Boolean(unitId) }
  )

export const logParcel = (body: IntakeInput): Promise<Parcel> => request('POST /parcels', { body })

export const releaseParcels = (body: z.infer<typeof releaseInput>): Promise<unknown> =>
  request('POST /parcels/release', { body })

export const correctUnit = (id: string, unitId: string): Promise<Parcel> =>
  request('POST /parcels/:id/unit', { params: { id }, body: { unitId } })

export const usePendingUsers = (): PagedRead<User> =>
  useList('GET /pending-users', {}, { refreshOn: ['queue.changed'] })

export const approveUser = (id: string, body: z.input<typeof approvalInput>): Promise<User> =>
  request('POST /pending-users/:id/approve', { params: { id }, body })

export const rejectUser = (id: string): Promise<User> =>
  request('POST /pending-users/:id/reject', { params: { id } })
