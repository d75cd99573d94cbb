import { addMinutes, instantAt, toInstant } from '@/domain/rules/time'

/** A building time in 2027: `ny('01-07 09:30')`. */
export function ny(dayAndTime: string) {
  const [day, hour, minute] = dayAndTime.split(/[ :]/)
  return instantAt(`2027-${day}`, Number(hour) * 60 + Number(minute), 'America/New_York')
}

/** Every test starts on Wednesday 6 January 2027, with the demo seeded at that moment. */
export const START = ny('01-06 08:00')

export function manualClock() {
  let now = START
  return {
    now: () => now,
    set: (instant: string) => void (now = toInstant(instant)),
    advance: (minutes: number) => void (now = addMinutes(now, minutes))
  }
}
