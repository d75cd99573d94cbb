import ical from 'ical-generator'

import type { DiaryItem } from '@/domain/contracts/home'
import { calendarKey, calendarPlace } from '@/domain/rules/diary'
import { dateIn } from '@/domain/rules/time'
import type { Context } from '@/server/core/context'
import type { FileAnswer } from '@/server/http/handlers'

/** The UID is the item's, so a calendar that imports it twice keeps one entry. */
export function calendarFile({ building, now }: Context, item: DiaryItem): FileAnswer {
  const allDay = item.timing === 'allDay'
  const calendar = ical({ prodId: { company: 'Residence Concierge', product: 'Diary' } })
  calendar.createEvent({
    id: `${calendarKey(item)}@residence-concierge`,
    stamp: now,
    summary: item.title,
    location: calendarPlace(item, building),
    allDay,
    start: allDay ? dateIn(item.start, building.timeZone) : item.start,
    end: allDay ? null : item.end
  })
  return {
    content: calendar.toString(),
    mediaType: 'text/calendar; charset=utf-8',
    downloadAs: `${item.title}.ics`
  }
}
