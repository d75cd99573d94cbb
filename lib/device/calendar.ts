import { Platform } from 'react-native'

import * as Calendar from 'expo-calendar/legacy'

import type { DiaryItem } from '@/domain/contracts/home'
import { calendarKey, calendarPlace } from '@/domain/rules/diary'
import { addMinutes, dateIn } from '@/domain/rules/time'
import { accountStorage } from '@/lib/accountStorage'
import { currentAccount } from '@/lib/session'

const DEFAULT_MINUTES = 30

async function writableCalendarId(): Promise<string> {
  if (Platform.OS === 'ios') return (await Calendar.getDefaultCalendarAsync()).id
  const writable = (await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT)).filter(
    (each) => each.allowsModifications
  )
  const chosen = writable.find((each) => each.isPrimary) ?? writable[0]
  if (!chosen) throw new Error('This phone has no calendar to add to.')
  return chosen.id
}

/** Android wants an all-day entry at UTC midnight, and iOS at the phone's own. */
function allDayTimes(date: string): { startDate: Date; endDate: Date; timeZone?: string } {
  if (Platform.OS === 'ios')
    return { startDate: new Date(`${date}T00:00`), endDate: new Date(`${date}T23:59`) }
  return {
    startDate: new Date(date),
    endDate: new Date(Date.parse(date) + 86_400_000),
    timeZone: 'UTC'
  }
}

/** Adding the same item again updates its entry. */
export async function addToCalendar(item: DiaryItem): Promise<'added' | 'saved' | 'denied'> {
  if (!(await Calendar.requestCalendarPermissionsAsync()).granted) return 'denied'
  const { user, building } = currentAccount()
  const { timeZone } = building
  const allDay = item.timing === 'allDay'
  const times = allDay
    ? allDayTimes(dateIn(item.start, timeZone))
    : {
        startDate: new Date(item.start),
        endDate: new Date(item.end ?? addMinutes(item.start, DEFAULT_MINUTES)),
        timeZone
      }
  const entry = { title: item.title, location: calendarPlace(item, building), allDay, ...times }

  const storage = accountStorage(user.id)
  const key = `calendar:${calendarKey(item)}`
  const knownId = await storage.getItem(key)
  // The user may have deleted the entry since.
  const known = knownId && (await Calendar.getEventAsync(knownId).catch(() => null))
  if (known) await Calendar.updateEventAsync(known.id, entry)
  else
    await storage.setItem(key, await Calendar.createEventAsync(await writableCalendarId(), entry))
  return 'added'
}
