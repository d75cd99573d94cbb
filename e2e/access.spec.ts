import fs from 'node:fs'

import { chromium } from '@playwright/test'
import QRCode from 'qrcode'

import { button, expect, ny, test, text } from './harness'
import { browserOptions, phone } from './harness/browser'

/** A one-frame Y4M video of a QR code, which Chromium can play as its camera. */
function qrVideo(code) {
  const [width, height, cell] = [640, 480, 12]
  const { modules } = QRCode.create(code)
  const luma = Buffer.alloc(width * height, 235)
  for (let y = 0; y < modules.size * cell; y++)
    for (let x = 0; x < modules.size * cell; x++)
      if (modules.get(Math.floor(y / cell), Math.floor(x / cell)))
        luma[(y + 110) * width + x + 190] = 16
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${width} H${height} F5:1 Ip A1:1 C420jpeg\nFRAME\n`),
    luma,
    Buffer.alloc(luma.length / 2, 128)
  ])
}

const CODE = /^\w{5}-\w{5}$/

async function typeCode(page, code) {
  await page.getByLabel('Code or card number').fill(code)
  await button(page, 'Check code').click()
}

test('check 6: a pass for 18:00 to 20:00, scanned by the camera at 20:05, is refused as expired', async ({
  phones,
  server
}, info) => {
  const host = await phones.open('new')
  await button(host, 'Add visitor').click()
  await host.getByLabel('Guest’s name').fill('Ada Byron')
  await host.getByLabel('Start time').fill('18:00')
  await host.getByLabel('End time').fill('20:00')
  await button(host, 'Make pass').click()
  await expect(text(host, 'Today, 6:00 PM to 8:00 PM')).toBeVisible()
  const video = info.outputPath('pass.y4m')
  fs.writeFileSync(video, qrVideo((await text(host, CODE).innerText()).replace('-', '')))
  await phones.travelTo(ny('01-06 20:05'))

  // The feed is a launch option, and the code is known only now.
  const storageState = await (
    await phones.open('desk', '/desk/access-log')
  )
    .context()
    .storageState()
  const browser = await chromium.launch({
    ...browserOptions,
    args: [
      ...browserOptions.args,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${video}`
    ]
  })
  try {
    const desk = await browser.newPage({ ...phone, storageState, permissions: ['camera'] })
    await desk.goto(`${server.origin}/app/desk/gate`)
    await expect(text(desk, 'Refused: expired')).toBeVisible({ timeout: 45_000 })
    await expect(text(desk, 'Ada Byron, for 2C')).toBeVisible()
  } finally {
    await browser.close()
  }
})

test('check 11: offline the door buttons are disabled, and a tap made offline is never sent later', async ({
  phones,
  server
}) => {
  const desk = await server.as('desk')
  const page = await phones.open('new')
  await page.waitForFunction(() => Object.values(localStorage).join().includes('Front gate'))
  await page.waitForLoadState('networkidle')
  await page.context().setOffline(true)
  await page.getByRole('tab', { name: /Access/ }).click()
  await expect(text(page, 'Needs connection').last()).toBeVisible()
  await expect(button(page, 'Front gate')).toBeDisabled()

  await page.context().setOffline(false)
  await button(page, 'Gym').click()
  await expect(text(page, 'Gym opened')).toBeVisible()

  // The connection drops while Home's chooser is open, so this tap does land.
  await page.goto('/app/')
  await button(page, 'Open door').click()
  await expect(page.getByRole('dialog').getByRole('button').first()).toContainText('Gym')
  await page.context().setOffline(true)
  await button(page, 'Lobby').click()
  await expect(text(page, 'That did not work')).toBeVisible()

  await page.context().setOffline(false)
  await phones.travelTo(ny('01-06 08:05'))
  await button(page, 'Open door').click()
  await button(page, 'Garage').click()
  await expect(text(page, 'Garage opened')).toBeVisible()
  expect((await desk.get('/access-log')).items.map((line) => line.accessPointName)).toEqual([
    'Garage',
    'Gym'
  ])
})

test('a name gives a pass, the guest lets themselves in at a paired gate, the host revokes it, and unpairing ends the gate', async ({
  phones,
  server
}) => {
  const gate = await phones.open('desk', '/manage/gates')
  await button(gate, 'Pair this device').click()
  await gate.getByLabel('Device name').fill('Gate tablet')
  await gate.getByRole('radio', { name: 'Front gate' }).click()
  await button(gate, 'Turn this device into a gate').click()
  await expect(text(gate, 'Welcome to Alder House')).toBeVisible()

  const host = await phones.open('new')
  await button(host, 'Add visitor').click()
  await host.getByLabel('Guest’s name').fill('Ada')
  await button(host, 'Make pass').click()
  const code = await text(host, CODE).innerText()
  await host.getByRole('link', { name: /back/i }).click()

  await typeCode(gate, code)
  await expect(text(gate, 'The door is open')).toBeVisible()
  await expect(host.getByTestId('now-card')).toContainText('Ada has arrived')

  await host.context().setOffline(true)
  await button(host, /^Pass for Ada/).click()
  await expect(text(host, code)).toBeVisible()
  await host.context().setOffline(false)
  await button(host, 'Revoke pass').click()
  await button(host.getByRole('dialog'), 'Revoke').click()
  await expect(text(host, 'Pass revoked')).toBeVisible()
  await typeCode(gate, code)
  await expect(text(gate, 'Refused: revoked')).toBeVisible()

  const manager = await server.as('desk')
  await manager.delete(`/gate/devices/${(await manager.find('/gate/devices', 'Gate tablet')).id}`)
  await phones.travelTo(ny('01-06 08:01'))
  await expect(gate.getByLabel('Email or phone')).toBeVisible()
  await expect(gate.getByLabel('Code or card number')).toBeHidden()
})

test('a manager adds an elevator, and a resident issues a keycard that includes it', async ({
  phones
}) => {
  const desk = await phones.open('desk', '/manage/doors')
  await button(desk, 'Add elevator').click()
  await desk.getByLabel('Name', { exact: true }).fill('Service lift')
  await desk.getByLabel('Highest floor').fill('9')
  await button(desk, 'Add floors').click()
  await expect(text(desk, '9 floors added')).toBeVisible()

  const page = await phones.open('resident', '/keycards')
  await expect(button(page, /^Jo Park/)).toBeVisible()
  await button(page, 'Issue keycard').click()
  await button(page.getByRole('dialog'), /^Jo Park/).click()
  await page.getByRole('checkbox', { name: 'Wed' }).click()
  await button(page, 'Issue keycard').click()
  await expect(text(page, 'Mon, Tue, Thu, Fri, 9:00 AM to 5:00 PM')).toBeVisible()
  await expect(text(page, /Service lift to floor 4/)).toBeVisible()

  await desk.goto('/app/desk/gate')
  await typeCode(desk, await text(page, CODE).innerText())
  await expect(text(desk, 'Refused: outside hours')).toBeVisible()
})
