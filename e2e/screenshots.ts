// `npm run screenshots` draws the pictures in docs/home.md from the demo building.
import { button, expect, ny, test, text } from './harness'

const capture = (page, name) => page.screenshot({ path: `docs/images/home-${name}.png` })

test.use({ deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } })

test('Home in four states', async ({ phones, server }) => {
  await phones.travelTo(ny('01-06 18:35'))
  await (await server.as('resident')).post('/notifications/read')
  async function open(name, landmark) {
    const page = await phones.open(name)
    await expect(text(page, landmark)).toBeVisible()
    await page.waitForLoadState('networkidle')
    return page
  }

  await capture(await open('new', 'Nothing scheduled'), 'empty')

  const page = await open('resident', '2 parcels at the desk')
  await capture(page, 'busy')

  await page.getByRole('tab', { name: /^Friday 8/ }).click()
  await expect(button(page, /^Open door/)).not.toBeInViewport()
  await capture(page, 'scrolled')

  const offline = await open('resident', '2 parcels at the desk')
  await offline.context().setOffline(true)
  await expect(text(offline, 'Needs connection')).toBeVisible()
  await capture(offline, 'offline')
})
