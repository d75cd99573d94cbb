import { Linking } from 'react-native'

import { act, fireEvent, screen } from '@testing-library/react-native'

import { NOW } from '@/app/testing/fakeServer'
import { renderApp } from '@/app/testing/renderApp'
import { go } from '@/lib/navigation'

test('on a phone, only a safe link in an update can be opened', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  const body =
    '<script>alert(1)</script>\n\n- [Tap me](javascript:alert(1))\n- [Call us](tel:+12025550100)'
  await renderApp({
    'GET /updates/works': {
      id: 'works',
      topic: 'notice',
      title: 'Works',
      authorName: 'Elena',
      createdAt: NOW,
      body
    }
  })
  await screen.findByText('Nothing scheduled')
  act(() => go('CommunityUpdate', { id: 'works' }))

  await screen.findByText('<script>alert(1)</script>')
  fireEvent.press(screen.getByText('[Tap me](javascript:alert(1))'))
  fireEvent.press(screen.getByRole('link', { name: 'Call us' }))
  expect(openURL.mock.calls).toEqual([['tel:+12025550100']])
})
