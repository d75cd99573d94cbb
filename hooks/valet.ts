import type { ValetInput, ValetOptions, ValetRequest } from '@/domain/contracts/valet'
import { joinParts } from '@/domain/rules/wording'
import { request } from '@/lib/api/request'
import { now } from '@/lib/clock'
import { command } from '@/lib/command'

import { useRead } from './queries'
import type { Read } from './queries'

export const useValet = (): Read<ValetOptions> =>
  useRead('GET /valet', {}, { refreshOn: ['valet.status'] })

/** Never from the cache: someone else in the household may have called the car since. */
export const fetchValet = (): Promise<ValetOptions> => request('GET /valet')

export const callCar = (body: ValetInput): Promise<ValetRequest> =>
  request('POST /valet-requests', { body })

const cancel = (id: string): Promise<ValetRequest> =>
  request('POST /valet-requests/:id/cancel', { params: { id } })

export const callCarNow = (body: ValetInput): Promise<unknown> =>
  command(
    () => callCar(body),
    ({ id, vehicleName, pickupPoint }) => ({
      title: 'The valet has been asked',
      detail: joinParts(vehicleName, pickupPoint),
      undo: () => cancel(id)
    })
  )

export const cancelCar = ({
  id,
  vehicleEntryId,
  pickupPoint,
  at
}: ValetRequest): Promise<unknown> =>
  command(
    () => cancel(id),
    () => ({
      title: 'Valet request cancelled',
      undo: vehicleEntryId
        ? () => callCar({ vehicleEntryId, pickupPoint, at: at > now() ? at : undefined })
        : undefined
    })
  )

export const confirmPickup = ({ id }: ValetRequest): Promise<unknown> =>
  command(() => request('POST /valet-requests/:id/close', { params: { id } }))
