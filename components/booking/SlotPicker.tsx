import type { ReactElement } from 'react'

import { View } from 'react-native'

import { IconButton } from '@/components/common/IconButton'
import { Labelled } from '@/components/common/Labelled'
import { Loaded } from '@/components/common/ReadState'
import { Text } from '@/components/common/Text'
import type { Amenity } from '@/domain/contracts/reservations'
import { fitsGrid } from '@/domain/rules/slotChoice'
import { amenityCapacity, rangeFrom } from '@/domain/rules/slots'
import { formatSeats } from '@/domain/rules/wording'
import { useCramped } from '@/hooks/layout'
import type { DayGrid, SlotChoice } from '@/hooks/slots'

import { Cells } from './Cells'
import type { Cell } from './Cells'
import { DayPicker } from './DayPicker'
import { TimeGrid } from './TimeGrid'
import { formatLength } from './wording'

type Props = { choice: SlotChoice; grid: DayGrid }
type AmenityProps = Props & { amenity: Amenity }

function Length({ choice: { picked, change }, grid, amenity }: AmenityProps): ReactElement {
  const { minutes, start } = picked
  const longer = minutes + amenity.slotMin
  const canExtend = start
    ? fitsGrid(grid.slots.data ?? [], rangeFrom(start, longer))
    : longer <= (amenity.closeHour - amenity.openHour) * 60
  return (
    <View className="-my-2 -mr-2 flex-row items-center">
      <Text variant="label" className="flex-1">
        Length
      </Text>
      <IconButton
        icon="remove-circle-outline"
        label="Shorter"
        disabled={minutes <= amenity.slotMin}
        onPress={() => change({ minutes: minutes - amenity.slotMin })}
      />
      <Text variant="strong" aria-live="polite" className="min-w-24 text-center">
        {formatLength(minutes)}
      </Text>
      <IconButton
        icon="add-circle-outline"
        label="Longer"
        disabled={!canExtend}
        onPress={() => change({ minutes: longer })}
      />
    </View>
  )
}

function Seats({ choice, grid: { seats, takenSeats }, amenity }: AmenityProps): ReactElement {
  const columns = useCramped() ? 4 : 6
  const cells = Array.from({ length: amenity.capacity }, (_, index): Cell => {
    const seat = index + 1
    const label = String(seat)
    if (takenSeats.includes(seat))
      return { label, spokenLabel: `Seat ${seat}, unavailable`, look: 'taken' }
    const isChosen = seats.includes(seat)
    const next = isChosen
      ? seats.filter((each) => each !== seat)
      : [...seats, seat].sort((a, b) => a - b)
    return {
      label,
      spokenLabel: `Seat ${seat}`,
      look: isChosen ? 'chosen' : 'free',
      onPress: () => choice.change({ seats: next })
    }
  })
  const lost = formatSeats(choice.picked.seats.filter((seat) => takenSeats.includes(seat)))
  return (
    <Labelled
      label="Seats"
      hint="Seats are not held until you confirm."
      error={lost && `Not free at that time: ${lost}`}>
      <Cells label="Seats" role="checkbox" columns={columns} cells={cells} />
    </Labelled>
  )
}

/** The day and the time; for an amenity also the length, and for a cinema the seats. */
export function SlotPicker({ amenity, ...props }: Props & { amenity?: Amenity }): ReactElement {
  const { choice, grid } = props
  const seatCount = amenity && amenityCapacity(amenity).seated ? amenity.capacity : undefined
  return (
    <>
      <DayPicker date={choice.picked.date} onChange={choice.showDay} />
      {amenity && <Length {...props} amenity={amenity} />}
      <Loaded read={grid.slots}>
        {(slots) => <TimeGrid slots={slots} choice={choice} seatCount={seatCount} />}
      </Loaded>
      {amenity && seatCount !== undefined && choice.range && <Seats {...props} amenity={amenity} />}
    </>
  )
}
