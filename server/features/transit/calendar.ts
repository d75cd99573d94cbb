import type { transitCalendar, transitExceptions } from '@/db/schema/transit'
import { weekdayNames } from '@/domain/rules/time'
import type { PlainDate } from '@/domain/rules/time'

import { eachRow } from './feedFiles'
import type { FeedSource } from './feedFiles'

type Calendar = {
  timeZone: string
  firstDate: PlainDate
  lastDate: PlainDate
  weeks: (typeof transitCalendar.$inferSelect)[]
  exceptions: (typeof transitExceptions.$inferSelect)[]
}

async function readTimeZone(source: FeedSource): Promise<string> {
  let timeZone: string | undefined
  await eachRow(source, 'agency.txt', 'required', (row) => {
    const name = row.required('agency_timezone')
    try {
      timeZone ??= new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone
    } catch {
      row.refuse(`agency_timezone "${name}" is not a time zone such as America/New_York`)
    }
  })
  if (!timeZone) throw new Error('agency.txt names no agency.')
  return timeZone
}

export async function readCalendar(source: FeedSource): Promise<Calendar> {
  const timeZone = await readTimeZone(source)
  const weeks = new Map<string, Calendar['weeks'][number]>()
  const exceptions = new Map<string, Calendar['exceptions'][number]>()
  const dates = new Set<PlainDate>()

  await eachRow(source, 'calendar.txt', 'optional', (row) => {
    const week = {
      serviceId: row.newId('service_id', weeks),
      weekdays: weekdayNames.flatMap((name, weekday) =>
        row.integer(name.toLowerCase(), 0, 1) ? [weekday] : []
      ),
      firstDate: row.date('start_date'),
      lastDate: row.date('end_date')
    }
    weeks.set(week.serviceId, week)
    if (week.weekdays.length > 0) dates.add(week.firstDate).add(week.lastDate)
  })
  await eachRow(source, 'calendar_dates.txt', 'optional', (row) => {
    const exception = {
      serviceId: row.required('service_id'),
      date: row.date('date'),
      isRunning: row.integer('exception_type', 1, 2) === 1
    }
    exceptions.set(exception.date + exception.serviceId, exception)
    if (exception.isRunning) dates.add(exception.date)
  })

  const inOrder = [...dates].sort()
  const [firstDate, lastDate] = [inOrder[0], inOrder.at(-1)]
  if (!firstDate || !lastDate)
    throw new Error('The feed has no day of service in calendar.txt or calendar_dates.txt.')
  return {
    timeZone,
    firstDate,
    lastDate,
    weeks: [...weeks.values()],
    exceptions: [...exceptions.values()]
  }
}
