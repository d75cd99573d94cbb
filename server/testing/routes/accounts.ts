import { accounts, active, anyone, desk, households, managers, on, sending } from './entry'
import type { Entry, Table } from './entry'
import type { Scene } from './scene'

const sessions: Entry['may'] = [...accounts, 'gate']
const heads: Entry['may'] = ['resident', 'neighbour', 'landlord']
const headOnly: Entry = { may: ['resident'], notFound: ['neighbour', 'landlord'] }
const anyoneAtHome: Entry = { ...headOnly, may: ['resident', 'member'] }
const invitee: Entry = { may: ['pending'], notFound: active, spendsCaller: true }

const pet = { kind: 'pet', name: 'Moss', details: { species: 'Cat' }, birthYear: 2020 }
const addPet = (scene: Scene) => scene.resident.post('/household/entries', pet)
const addKid = (scene: Scene) =>
  scene.resident.post('/household/entries', { kind: 'kid', name: 'Pip' })
const applicant = async (scene: Scene) => (await scene.recruit.pending()).user
const target = (scene: Scene) => ({ target: scene.newEmail() })

async function targetWithCode(scene: Scene) {
  const target = scene.newEmail()
  return { target, code: await scene.requestCode(target) }
}

async function invitation(scene: Scene, who) {
  await scene.invite(await scene.recruit.resident(), who)
  return (await who.get('/me/invitations')).items[0]
}

export const accountRoutes: Table = {
  'GET /health': { may: anyone },
  'GET /auth/channels': { may: anyone },
  'POST /auth/request-code': {
    may: anyone,
    call: sending((scene) => ({ email: scene.newEmail() }))
  },
  'POST /auth/verify': { may: anyone, call: sending(targetWithCode) },
  'POST /auth/refresh': {
    may: anyone,
    call: sending(async (scene) => ({ refreshToken: (await scene.signIn()).refreshToken }))
  },
  'POST /auth/sign-out': { may: sessions, spendsCaller: true },
  'GET /me': { may: sessions },
  'POST /me/onboarding': {
    may: ['pending'],
    alreadyLinked: '422 rule_broken',
    call: sending({ name: 'Ada Quill', unitNumber: '3B', role: 'tenant' })
  },
  'PATCH /me': {
    may: accounts,
    spendsCaller: true,
    call: sending({
      name: 'Ada Reed',
      dietaryTags: ['vegan'],
      mutedTopics: ['valet'],
      inDirectory: false
    })
  },
  'POST /me/contact/code': { may: accounts, call: sending(target) },
  'PUT /me/contact': { may: accounts, spendsCaller: true, call: sending(targetWithCode) },
  'DELETE /me': { may: accounts, spendsCaller: true },
  'GET /charges': { may: heads },

  'GET /notifications': { may: active },
  'POST /notifications/read': { may: active },
  'POST /devices': {
    may: accounts,
    call: sending((scene) => ({ deviceToken: scene.unique('device'), platform: 'ios' }))
  },
  'POST /diagnostics': {
    may: anyone,
    call: sending({
      message: 'Crash',
      stack: 'at main',
      platform: 'web',
      appVersion: '1.0.0',
      fatal: true
    })
  },
  'GET /diagnostics': { may: managers },

  'GET /units': { may: desk },
  'GET /pending-users': { may: desk },
  'POST /pending-users/:id/approve': {
    may: desk,
    call: on(applicant, async (scene) => ({
      unitId: (await scene.newUnit()).id,
      role: 'resident',
      livesElsewhere: false
    }))
  },
  'POST /pending-users/:id/reject': { may: desk, call: on(applicant) },

  'GET /household/entries': { may: households },
  'POST /household/entries': { may: households, call: sending(pet) },
  'GET /household/entries/:id': { ...anyoneAtHome, call: on(addPet) },
  'PUT /household/entries/:id': { ...anyoneAtHome, call: on(addPet, pet) },
  'DELETE /household/entries/:id': { ...headOnly, call: on(addKid) },
  'PUT /household/entries/:id/invitation': { ...headOnly, call: on(addKid, target) },
  'DELETE /household/entries/:id/invitation': {
    ...headOnly,
    call: on(async (scene) => scene.invite(scene.resident, await scene.signIn()))
  },
  'PATCH /household/entries/:id/member': {
    ...headOnly,
    call: on((scene) => scene.member.entry, { mayIssueKeycards: false })
  },
  'DELETE /household/entries/:id/member': {
    ...headOnly,
    call: on(async (scene) => (await scene.addMember(scene.resident)).entry)
  },
  'GET /me/invitations': { may: accounts },
  'POST /me/invitations/:id/accept': {
    ...invitee,
    alreadyLinked: '409 conflict',
    call: on(invitation)
  },
  'POST /me/invitations/:id/decline': { ...invitee, call: on(invitation) }
}
