import { button, expect, test, text } from './harness'

test('a resident expects a parcel, sees it on Home, and takes it back', async ({ phones }) => {
  const page = await phones.open('new', '/parcels')
  await button(page, 'Expect a parcel').click()
  await page.getByLabel('Carrier').fill('Florist')
  await page.getByLabel('Expected on').fill('2027-01-07')
  await page.getByRole('radio', { name: 'Refrigerate' }).click()

  await page.getByRole('link', { name: /back/i }).click()
  await button(page, 'Keep editing').click()
  await button(page, 'Tell the desk').click()
  await expect(text(page, 'Tomorrow, all day · Florist · Refrigerate')).toBeVisible()

  await page.getByRole('link', { name: /back/i }).click()
  await button(page, /^Actions for Parcel expected/).click()
  await button(page, 'No longer expected').click()
  await expect(text(page, 'Nothing scheduled')).toBeVisible()
  await button(page, 'Undo').click()
  await expect(text(page, 'Florist · Refrigerate')).toBeVisible()
})

test('a parcel logged while the socket is down shows on Home once it is back', async ({
  phones,
  server
}) => {
  const page = await phones.open('new')
  const firstSocket = new Promise((resolve) => {
    let isFirst = true
    void page
      .routeWebSocket(/\/ws\?/, (socket) => {
        const upstream = socket.connectToServer()
        if (!isFirst) return
        isFirst = false
        upstream.onMessage((message) => {
          if (JSON.parse(message).type === 'ready') socket.send(message)
          resolve(socket)
        })
      })
      .then(() => page.reload())
  })
  const socket = await firstSocket
  await expect(text(page, 'Nothing scheduled')).toBeVisible()
  await page.waitForLoadState('networkidle')

  const { unitId } = (await server.as('new')).user
  await (await server.as('desk')).post('/parcels', { unitId, carrier: 'Florist' })
  await socket.close({ code: 1012 })
  await expect(text(page, /Florist/)).toBeVisible()
})
