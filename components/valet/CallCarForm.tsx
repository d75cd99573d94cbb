import type { ReactElement, ReactNode } from 'react'

import { View } from 'react-native'

import { useWatch } from 'react-hook-form'
import { z } from 'zod'

import { ChipGroup } from '@/components/common/ChipGroup'
import { FormChips, FormDate, FormField, useBinding } from '@/components/common/FormField'
import { FormScreen } from '@/components/common/FormScreen'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { plainDate } from '@/domain/contracts/fields'
import { valetInput } from '@/domain/contracts/valet'
import type { ValetOptions } from '@/domain/contracts/valet'
import { addDays, addMinutes, instantAt, wallClock } from '@/domain/rules/time'
import { VALET_DAYS_AHEAD } from '@/domain/rules/valet'
import { useViewpoint } from '@/hooks/clock'
import { retireCancelled } from '@/hooks/diaryCommands'
import { useSubmit } from '@/hooks/forms'
import { callCar } from '@/hooks/valet'
import { replaceWith } from '@/lib/navigation'
import { isAway } from '@/utils/when'

const schema = valetInput
  .omit({ at: true })
  .extend({ later: z.boolean(), date: plainDate, time: z.iso.time('Choose a time.') })

const timings = [
  { value: false, label: 'Now' },
  { value: true, label: 'Later' }
]

const minuteOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5))

/** `children` go above the fields. */
export function CallCarForm({
  options: { vehicles, pickupPoints },
  replaces,
  children
}: {
  options: ValetOptions
  replaces?: string
  children: ReactNode
}): ReactElement {
  const view = useViewpoint()
  const soon = wallClock(addMinutes(view.now, 90), view.timeZone)
  const form = useSubmit({
    schema,
    defaults: {
      vehicleEntryId: vehicles.find(({ called }) => !called)?.id,
      pickupPoint: pickupPoints[0],
      later: false,
      date: soon.date,
      time: `${String(Math.floor(soon.minute / 60)).padStart(2, '0')}:00`
    },
    send: ({ later, date, time, ...request }) =>
      callCar({
        ...request,
        at: later ? instantAt(date, minuteOf(time), view.timeZone) : undefined
      }),
    onDone({ id }) {
      replaceWith('DiaryItem', { kind: 'valet', id })
      if (replaces) void retireCancelled({ kind: 'valet', id: replaces })
    }
  })
  const [later, pickupPoint] = useWatch({ control: form.control, name: ['later', 'pickupPoint'] })
  const { onChange: setPickupPoint } = useBinding({ form, name: 'pickupPoint' })
  if (!form.busy && vehicles.every(({ called }) => called))
    return (
      <Screen>
        {children}
        <Text tone="muted">
          Every vehicle in your household has been called. A vehicle can be called again once it is
          picked up, or its request is cancelled.
        </Text>
      </Screen>
    )
  return (
    <FormScreen form={form} action="Ask the valet" busyLabel="Sending…">
      {children}
      <FormChips
        form={form}
        name="vehicleEntryId"
        label="Vehicle"
        options={vehicles.map(({ id, name, called }) => ({
          value: id,
          label: called ? `${name} (called)` : name,
          disabled: called
        }))}
      />
      <View className="gap-1">
        <FormField form={form} name="pickupPoint" label="Pickup point" icon="location-outline" />
        <ChipGroup
          label="Usual places"
          hideLabel
          options={pickupPoints.map((point) => ({ value: point, label: point }))}
          value={pickupPoint}
          onChange={setPickupPoint}
        />
      </View>
      <FormChips form={form} name="later" label="When" options={timings} />
      {later && (
        <>
          <FormDate
            form={form}
            name="date"
            label="Date"
            min={view.today}
            max={addDays(view.today, VALET_DAYS_AHEAD - 1)}
          />
          <FormDate
            form={form}
            name="time"
            mode="time"
            label={isAway(view) ? 'Time at the building' : 'Time'}
          />
        </>
      )}
    </FormScreen>
  )
}
