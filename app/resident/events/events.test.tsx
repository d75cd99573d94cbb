import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import * as Calendar from 'expo-calendar/legacy'

import { emptyHome, renderApp } from '@/app/testing/renderApp'
import { go } from '@/lib/navigation'

jest.mock('expo-calendar/legacy', () => ({
  EntityTypes: { EVENT: 'event' },
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDefaultCalendarAsync: async () => ({ id: 'personal' }),
  getCalendarsAsync: async () => [
    { id: 'holidays' },
    { id: 'personal', allowsModifications: true }
  ],
  getEventAsync: async (id) => ({ id }),
  createEventAsync: jest.fn(async () => 'entry'),
  updateEventAsync: jest.fn()
}))

const about = {
  title: 'Jazz night',
  start: '2027-01-09T01:00:00.000Z',
  end: '2027-01-09T03:00:00.000Z',
  timing: 'timed',
  open: false,
  change: null,
  refId: 'jazz',
  eventId: 'jazz',
  eventKind: 'nearby',
  place: 'The Cellar',
  cancelReason: null
}
const invite = { ...about, kind: 'invite', id: 'invite', status: 'sent', fromName: 'Priya Raman' }
const booking = { ...about, kind: 'event', id: 'booking', status: 'confirmed', spots: 1 }

async function addToCalendar({ kind, id }) {
  act(() => go('DiaryItem', { kind, id }))
  await screen.findByText(kind === 'invite' ? 'Invited by' : 'Cancel booking')
  fireEvent.press(screen.getByText('Add to calendar'))
}

beforeEach(async () => {
  jest.clearAllMocks()
  await renderApp({
    'GET /home': { ...emptyHome, items: [invite] },
    'GET /diary/invite/invite': invite,
    'GET /diary/event/booking': booking
  })
  await screen.findByText('From Priya Raman')
})

test('an invite and the booking that it becomes give one entry in the phone’s calendar', async () => {
  const entry = expect.objectContaining({
    title: 'Jazz night',
    startDate: new Date(about.start),
    endDate: new Date(about.end)
  })
  await addToCalendar(invite)
  await screen.findByText('Added to your calendar')
  await addToCalendar(booking)

  await waitFor(() => expect(Calendar.updateEventAsync).toHaveBeenCalledWith('entry', entry))
  expect(Calendar.createEventAsync.mock.calls).toEqual([['personal', entry]])
})

test('with the calendar denied, the event is given as text', async () => {
  Calendar.requestCalendarPermissionsAsync.mockResolvedValueOnce({ granted: false })
  await addToCalendar(invite)

  await screen.findByText(/To add it yourself: Jazz night, Friday 8, 8:00 PM/)
  expect(Calendar.createEventAsync).not.toHaveBeenCalled()
})
