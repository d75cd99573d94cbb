import { START } from '../clock'

import {
  accounts,
  active,
  desk,
  households,
  on,
  personal,
  personalOrDesk,
  residents,
  residentsAndDesk,
  sending
} from './entry'
import type { Entry, Table } from './entry'
import { at, day } from './scene'
import type { Scene } from './scene'

const event = (scene: Scene) => ({
  title: scene.unique('Quiz night '),
  kind: 'inhouse',
  description: 'Teams of four',
  place: 'Lobby',
  start: at(9, 19),
  end: at(9, 21),
  capacity: 20,
  reason: 'A new date'
})
const addEvent = (scene: Scene) => scene.manager.post('/events', event(scene))
const invite = async (scene: Scene) => {
  await scene.resident.patch('/me', { inDirectory: true })
  return scene.neighbour.post(`/events/${(await addEvent(scene)).id}/invites`, {
    userId: scene.resident.user.id
  })
}

async function bookedEvent(scene: Scene) {
  const added = await addEvent(scene)
  await scene.resident.put(`/events/${added.id}/booking`, { spots: 1 })
  return added
}

const update = { topic: 'minutes', title: 'January', body: '# Minutes' }
const publish = ({ manager }: Scene) => manager.post('/updates', update)
const poll = {
  question: 'Which colour?',
  options: ['Green', 'Blue'],
  closesAt: at(5, 12),
  tenantsMayVote: true
}
const openPoll = ({ manager }: Scene) => manager.post('/polls', poll)
const thread = { title: 'Ladder', body: 'Who has one?' }
const startThread = ({ resident }: Scene) => resident.post('/threads', thread)

async function reported(scene: Scene) {
  const post = await startThread(scene)
  await scene.neighbour.post(`/posts/${post.id}/report`)
  return post
}

const peer = ({ resident }: Scene, who) => ({
  peerId: who.user?.role === 'staff' ? resident.user.id : 'desk'
})
const wish = { title: 'A table for two', date: day(3), time: '19:30', notes: 'By the window' }
const ringResident = ({ neighbour, resident }: Scene) =>
  neighbour.post('/calls', { peerId: resident.user.id })
const outsideCall: Entry['may'] = ['member', 'landlord', ...desk]

export const communityRoutes: Table = {
  'GET /events': { may: residentsAndDesk },
  'GET /events/:id': { may: residentsAndDesk, call: on(addEvent) },
  'POST /events': { may: desk, call: sending(event) },
  'PUT /events/:id': { may: desk, call: on(bookedEvent, event) },
  'POST /events/:id/cancel': { may: desk, call: on(bookedEvent, { reason: 'The host is ill' }) },
  'PUT /events/:id/booking': { may: residents, call: on(addEvent, { spots: 2 }) },
  'DELETE /events/:id/booking': { ...personal, call: on(bookedEvent) },
  'POST /events/:id/invites': {
    may: residents,
    call: on(addEvent, async (_, who) => ({
      userId: (await who.find('/directory?search=Grace', 'Grace Okafor')).id
    }))
  },
  'POST /invites/:id/accept': { ...personal, call: on(invite) },
  'POST /invites/:id/decline': { ...personal, call: on(invite) },

  'GET /updates': { may: active },
  'GET /updates/:id': { may: active, call: on(publish) },
  'POST /updates': { may: desk, call: sending(update) },
  'DELETE /updates/:id': { may: desk, call: on(publish) },
  'GET /polls': { may: active },
  'GET /polls/:id': { may: active, call: on(openPoll) },
  'POST /polls': { may: desk, call: sending(poll) },
  'DELETE /polls/:id': { may: desk, call: on(openPoll) },
  'POST /polls/:id/votes': { may: households, call: on(openPoll, { optionIndex: 1 }) },
  'GET /threads': { may: residentsAndDesk },
  'GET /threads/:id': { may: residentsAndDesk, call: on(startThread) },
  'POST /threads': { may: residentsAndDesk, call: sending(thread) },
  'GET /threads/:id/replies': { may: residentsAndDesk, call: on(startThread) },
  'POST /threads/:id/replies': { may: residentsAndDesk, call: on(startThread, { body: 'I do.' }) },
  'DELETE /posts/:id': { ...personalOrDesk, call: on(startThread) },
  'POST /posts/:id/report': {
    may: residents,
    call: on(({ staff }) => staff.post('/threads', thread), { reason: 'spam' })
  },
  'GET /desk/reported-posts': { may: desk },
  'DELETE /posts/:id/reports': { may: desk, call: on(reported) },

  'GET /conversations': { may: accounts },
  'GET /conversations/:peerId': { may: accounts, call: on(peer) },
  'GET /conversations/:peerId/messages': { may: accounts, call: on(peer) },
  'POST /conversations/:peerId/messages': {
    may: accounts,
    call: on(peer, (scene) => ({ body: 'Hello', clientKey: scene.unique('key') }))
  },
  'POST /conversations/:peerId/read': { may: accounts, call: on(peer, { upTo: START }) },
  'GET /messages/unread': { may: accounts },
  'GET /directory': { may: residents },
  'GET /blocks': { may: households },
  'PUT /blocks/:userId': {
    may: households,
    call: on(
      async ({ resident }) => ({
        userId: (await resident.find('/directory?search=Grace', 'Grace Okafor')).id
      }),
      { blocked: false }
    )
  },
  'POST /concierge-requests': { may: residents, call: sending(wish) },
  'POST /concierge-requests/:id/cancel': {
    ...personalOrDesk,
    call: on(({ resident }) => resident.post('/concierge-requests', wish), {
      reason: 'Fully booked'
    })
  },
  'POST /calls': { may: active, call: sending(peer) },
  'POST /calls/:id/accept': {
    may: ['resident'],
    notFound: [...outsideCall, 'neighbour'],
    call: on(ringResident)
  },
  'POST /calls/:id/end': {
    may: ['resident', 'neighbour'],
    notFound: outsideCall,
    call: on(ringResident)
  }
}
