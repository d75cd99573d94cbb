import { act, fireEvent, screen } from '@testing-library/react-native'

import { refusal } from '@/app/testing/fakeServer'
import { renderApp } from '@/app/testing/renderApp'
import { go } from '@/lib/navigation'

test('a refused expected parcel keeps what was typed and shows the cause', async () => {
  const server = await renderApp({
    'POST /parcels/expected': () =>
      Promise.reject(refusal(422, 'rule_broken', 'That day has already passed.'))
  })
  await screen.findByText('Nothing scheduled')
  act(() => go('ExpectParcel'))

  fireEvent.press(await screen.findByText('Tell the desk'))
  await screen.findByText('Enter the carrier.')
  fireEvent.changeText(screen.getByLabelText('Carrier'), 'UPS')
  fireEvent.press(screen.getByText('Tell the desk'))

  await screen.findByText('That day has already passed.')
  expect(screen.getByLabelText('Carrier')).toHaveDisplayValue('UPS')
  expect(server.sent('POST /parcels/expected')[0].body).toMatchObject({
    carrier: 'UPS',
    expectedOn: '2027-01-06'
  })
})
