import { button, expect, test, text } from './harness'

const choose = (page, name: string) => page.getByRole('radio', { name, exact: true }).click()

test('check 10: once a unit has voted, another of its members is told so', async ({ phones }) => {
  const desk = await phones.open('desk', '/desk/polls/new')
  await desk.getByLabel('Question').fill('Which door colour?')
  await button(desk, 'Add an option').click()
  for (const [index, option] of ['Red', 'Green', 'Blue'].entries())
    await desk.getByLabel(`Option ${index + 1}`).fill(option)
  await button(desk, 'Open poll and notify').click()
  await expect(text(desk, '0 units voted')).toBeVisible()

  const owner = await phones.open('resident', '/community')
  const member = await phones.open('member', '/community')
  // With a silent socket the member's screen is out of date, so their vote reaches the server.
  await member.routeWebSocket(/\/ws/, () => {})
  await member.reload()
  for (const [page, option] of [
    [owner, 'Blue'],
    [member, 'Red']
  ]) {
    await choose(page, 'Polls')
    await button(page, /Which door colour/).click()
    await choose(page, option)
  }
  await button(owner, 'Vote').click()
  await expect(text(desk, '1 unit voted')).toBeVisible()
  await button(member, 'Vote').click()

  await expect(
    member.getByRole('status').filter({ hasText: 'Your unit has voted' }).first()
  ).toBeVisible()
  await expect(text(member, /^Blue\s*1 vote$/)).toBeVisible()
  await expect(text(member, /^Red\s*0 votes$/)).toBeVisible()
})

test('script tags and javascript: links in an announcement stay text', async ({
  phones,
  server
}) => {
  const reader = await phones.open('landlord', '/community')
  const desk = await phones.open('desk', '/desk/updates/new')
  const requests = []
  reader.on('request', (request) => requests.push(request.url()))
  await desk.getByLabel('Title').fill('Lobby works')
  await desk
    .getByLabel('Announcement', { exact: true })
    .fill(
      [
        '<script>window.ran = true</script>',
        '[Tap me](javascript:window.ran=true)',
        `![plan](${server.origin}/plan.png) <img src="/plan.png">`,
        '**Write** to [the desk](mailto:desk@example.com)'
      ].join('\n\n')
    )
  await button(desk, 'Publish and notify').click()

  await button(reader, /Lobby works Notice/).click()
  await expect(text(reader, '<script>window.ran = true</script>')).toBeVisible()
  await text(reader, '[Tap me](javascript:window.ran=true)').click()
  await expect(text(reader, '[Image: plan] <img src="/plan.png">')).toBeVisible()
  await expect(reader.getByRole('link', { name: 'the desk' })).toBeVisible()
  await expect(reader.getByRole('link', { name: /Tap me/ })).toHaveCount(0)
  expect(await reader.evaluate('window.ran')).toBeUndefined()
  expect(requests.filter((url) => url.includes('plan.png'))).toEqual([])
})

test('posts written offline survive a restart and arrive once; a refused one keeps its text', async ({
  phones,
  server
}) => {
  const desk = await server.as('desk')
  const page = await phones.open('new', '/community')
  await choose(page, 'Forum')
  await button(page, /Book swap/).click()
  await expect(text(page, 'A lovely idea')).toBeVisible()

  await page.context().setOffline(true)
  await page.getByLabel('Reply', { exact: true }).fill('I have some poetry')
  await button(page, 'Send reply').click()
  await expect(page.getByLabel('Reply', { exact: true })).toHaveValue('')
  await page.getByRole('link', { name: /back/i }).click()
  await button(page, 'New thread').click()
  await page.getByLabel('Title').fill('Lost glove')
  await page.getByLabel('Your post').fill('Red wool, in the lift.')
  await button(page, 'Post').click()
  await expect(text(page, 'Waiting for a connection')).toBeVisible()
  await desk.delete(
    `/posts/${(await desk.find('/threads', 'Book swap shelf in the mail room')).id}`
  )

  await page.goto('about:blank')
  await page.context().setOffline(false)
  await page.goto('/app/community')
  await choose(page, 'Forum')
  await expect(button(page, /Lost glove Noah Whitfield/)).toBeVisible()
  await expect(text(page, 'Not sent. That thread was not found.')).toBeVisible()
  await expect(text(page, 'I have some poetry')).toBeVisible()
  expect(
    (await desk.get('/threads')).items.filter(({ title }) => title === 'Lost glove')
  ).toHaveLength(1)
})

test('a resident reports a reply, and staff remove it', async ({ phones }) => {
  const desk = await phones.open('desk', '/desk/reported')
  const page = await phones.open('tenant', '/community')
  await choose(page, 'Forum')
  await button(page, /piano teacher/).click()
  await button(page, 'Report reply by Maya Castellan').click()
  await button(page, 'Private information').click()

  await expect(text(desk, '1 report: Private information')).toBeVisible()
  await button(desk, 'Remove post by Maya Castellan').click()
  await button(desk, 'Remove').click()
  await expect(text(page, 'Iris loves hers')).toBeHidden()
  await button(desk, 'Dismiss report of post by Kenji Mori').click()
  await expect(text(desk, 'Nothing reported')).toBeVisible()
})

test('a reply to a long thread is brought into view', async ({ phones, server }) => {
  const neighbour = await server.as('tenant')
  const { id } = await neighbour.post('/threads', { title: 'Bikes', body: 'Where do they go?' })
  for (let count = 1; count <= 55; count++)
    await neighbour.post(`/threads/${id}/replies`, { body: `Thought ${count}` })

  const page = await phones.open('new', `/community/threads/${id}`)
  await page.getByLabel('Reply', { exact: true }).fill('In the garage')
  await button(page, 'Send reply').click()
  await expect(text(page, /^Noah Whitfield/)).toBeInViewport()
  await expect(text(page, 'In the garage')).toBeInViewport()
})
