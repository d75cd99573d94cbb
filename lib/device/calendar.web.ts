import { request } from '@/lib/api/request'

import type * as Phone from './calendar'
import { saveFile } from './files'

export const addToCalendar: typeof Phone.addToCalendar = async ({ kind, id, title }) => {
  const content = await request('GET /diary/:kind/:id/calendar', { params: { kind, id } })
  await saveFile({ name: `${title}.ics`, mediaType: 'text/calendar', content })
  return 'saved'
}
