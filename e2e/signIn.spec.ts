import { button, expect, test, text } from './harness'

test('check 1: a new email leads to Onboarding and waits as pending, until the desk approves', async ({
  phones,
  server
}) => {
  const desk = await phones.open('desk')
  const page = await phones.open(null, '/', { permissions: ['clipboard-read', 'clipboard-write'] })
  await page.getByLabel('Email or phone').fill('ada@example.com')
  await button(page, 'Send code').click()

  await expect
    .poll(async () => (await server.work(), server.codes.get('ada@example.com')))
    .toBeTruthy()
  await page.getByLabel('Code', { exact: true }).click()
  await page.evaluate(
    (code) => navigator.clipboard.writeText(code),
    server.codes.get('ada@example.com')
  )
  await page.keyboard.press('ControlOrMeta+V')

  await page.getByLabel('Your name').fill('Ada Byron')
  await page.getByLabel('Unit number').fill('3b')
  await page.getByRole('radio', { name: 'Tenant' }).click()
  await button(page, 'Ask to join').click()
  await expect(text(page, /^Pending$/)).toBeVisible()

  await button(desk, /waiting to join$/).click()
  await button(desk, 'Approve Ada Byron').click()
  await button(desk, /^Unit 3B/).click()
  await expect(desk.getByRole('radio', { name: 'Tenant' })).toBeChecked()
  await expect(desk.getByRole('radio', { name: /^Start a household/ })).toBeChecked()
  await button(desk, 'Approve').click()

  await expect(text(page, 'Nothing scheduled')).toBeVisible()
  await expect(text(page, 'Wednesday 6 January · Unit 3B')).toBeVisible()
  await expect(button(desk, 'Approve Ada Byron')).toBeHidden()
})

test.describe('in a building that sends codes only by email', () => {
  test.use({ ports: { codeSender: { channels: ['email'], send: async () => {} } } })

  test('no screen asks for a phone, and an invitation to one is refused', async ({ phones }) => {
    const stranger = await phones.open(null)
    await stranger.getByLabel('Email', { exact: true }).fill('ada@example.com')
    await button(stranger, 'Send code').click()
    await expect(button(stranger, 'Use another email')).toBeVisible()

    const tenant = await phones.open('tenant', '/profile')
    await expect(button(tenant, /tenant@example.com/)).toBeVisible()
    await expect(text(tenant, 'Add a phone')).toBeHidden()

    const desk = await phones.open('desk', '/manage/staff/new')
    await expect(desk.getByLabel('Email', { exact: true })).toBeVisible()

    const host = await phones.open('resident', '/household?tab=kid')
    await button(host, /Iris Castellan/).click()
    await button(host, 'Invite as a member').click()
    await host.getByLabel('Their email', { exact: true }).fill('202 555 0188')
    await button(host, 'Invite').click()
    await expect(text(host, 'This building cannot send sign-in codes by phone.')).toBeVisible()
  })
})
