import { callCarNow, fetchValet } from '@/hooks/valet'
import { reportFailure } from '@/lib/command'
import { choose, confirm } from '@/lib/dialog'
import { go } from '@/lib/navigation'

export const noVehicle = {
  title: 'No vehicle yet',
  detail: 'Add your vehicle, and the valet can bring it round.',
  action: 'Add a vehicle'
}
export const addVehicle = (): void => go('HouseholdEntry', { kind: 'vehicle' })

async function offerUsualCar(): Promise<void> {
  const { vehicles, pickupPoints } = await fetchValet()
  const [vehicle] = vehicles
  const [pickupPoint] = pickupPoints
  if (!vehicle) {
    if (
      !(await confirm({
        title: noVehicle.title,
        message: noVehicle.detail,
        label: noVehicle.action
      }))
    )
      return
    // Saving the vehicle then goes back to the form that calls it.
    go('CallCar')
    return addVehicle()
  }
  if (vehicle.called || !pickupPoint) return go('CallCar')
  const choice = await choose({
    title: 'Call car',
    message: `${vehicle.name} to ${pickupPoint}`,
    choices: [
      {
        label: vehicles.length > 1 ? 'Another vehicle, place or time' : 'Another place or time',
        value: 'other',
        icon: 'time-outline'
      },
      { label: 'Bring it now', value: 'now', tone: 'primary' }
    ]
  })
  if (choice === 'now') await callCarNow({ vehicleEntryId: vehicle.id, pickupPoint })
  if (choice === 'other') go('CallCar')
}

/** Home's "Call car": one more tap brings the usual vehicle to the usual place. */
export const useQuickCar = (): (() => unknown) => () => offerUsualCar().catch(reportFailure)
