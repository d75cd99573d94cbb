import type { Order } from '@/domain/contracts/dining'
import type { Dish, DishInput, Venue, VenueInput } from '@/domain/contracts/venues'
import { request } from '@/lib/api/request'
import { command } from '@/lib/command'

import { useList, useRead } from './queries'
import type { PagedRead, Read } from './queries'

export const useAllVenues = (): PagedRead<Venue> =>
  useList('GET /manage/venues', {}, { refreshOn: ['catalog.changed'] })

export const useVenue = (id: string): Read<Venue> =>
  useRead('GET /manage/venues/:id', { params: { id } }, { refreshOn: ['catalog.changed'] })

export const useDishes = (id: string): PagedRead<Dish> =>
  useList('GET /manage/venues/:id/dishes', { params: { id } }, { refreshOn: ['catalog.changed'] })

export const useDish = (id: string): Read<Dish> =>
  useRead('GET /dishes/:id', { params: { id } }, { refreshOn: ['catalog.changed'] })

export const fetchOpenOrders = (
  id: string,
  itemId?: string
): Promise<{ items: Order[]; next?: string }> =>
  request('GET /manage/venues/:id/orders', { params: { id }, query: { itemId } })

export const saveVenue = (id: string | undefined, body: VenueInput): Promise<Venue> =>
  id
    ? request('PUT /manage/venues/:id', { params: { id }, body })
    : request('POST /manage/venues', { body })

export const saveDish = (
  venueId: string,
  id: string | undefined,
  body: DishInput
): Promise<Dish> =>
  id
    ? request('PATCH /manage/dishes/:id', { params: { id }, body })
    : request('POST /manage/venues/:id/dishes', { params: { id: venueId }, body })

const retirement = ({ name, active }: Venue | Dish): { title: string } => ({
  title: `${name} ${active ? 'is back' : 'retired'}`
})

export const setVenueActive = (id: string, active: boolean): Promise<unknown> =>
  command(
    () => request('POST /manage/venues/:id/active', { params: { id }, body: { active } }),
    retirement
  )

export const setDishActive = (id: string, active: boolean): Promise<unknown> =>
  command(
    () => request('PATCH /manage/dishes/:id', { params: { id }, body: { active } }),
    retirement
  )

export const setDishAvailable = (id: string, available: boolean): Promise<unknown> =>
  command(() => request('PATCH /manage/dishes/:id', { params: { id }, body: { available } }))
