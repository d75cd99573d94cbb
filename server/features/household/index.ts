import { householdContract } from '@/domain/contracts/household'
import type { Feature } from '@/server/core/feature'
import { implement, ok } from '@/server/http/handlers'
import { hourly } from '@/server/jobs/housekeeping'

import { addEntry, allowKeycards, deleteEntry, editEntry, removeMember } from './entries'
import {
  accept,
  decline,
  forgetExpired,
  forgetInvitee,
  invitationsOf,
  invite,
  withdraw,
  withdrawForEntry,
  withdrawSentBy
} from './invitations'
import { listEntries, readEntry } from './records'

export const householdFeature: Feature = {
  routes: implement(householdContract, {
    'GET /household/entries': (ctx, { query }) => listEntries(ctx, query),
    'POST /household/entries': (ctx, { body }) => addEntry(ctx, body),
    'GET /household/entries/:id': (ctx, { params }) => readEntry(ctx, params.id),
    'PUT /household/entries/:id': (ctx, { params, body }) => editEntry(ctx, params.id, body),
    'DELETE /household/entries/:id': async (ctx, { params }) => {
      await deleteEntry(ctx, params.id)
      return ok
    },
    'PUT /household/entries/:id/invitation': (ctx, { params, body }) =>
      invite(ctx, params.id, body.target),
    'DELETE /household/entries/:id/invitation': (ctx, { params }) => withdraw(ctx, params.id),
    'PATCH /household/entries/:id/member': (ctx, { params, body }) =>
      allowKeycards(ctx, params.id, body.mayIssueKeycards),
    'DELETE /household/entries/:id/member': (ctx, { params }) => removeMember(ctx, params.id),
    'GET /me/invitations': async (ctx) => ({
      items: ctx.actor.status === 'pending' ? await invitationsOf(ctx) : []
    }),
    'POST /me/invitations/:id/accept': (ctx, { params }) => accept(ctx, params.id),
    'POST /me/invitations/:id/decline': async (ctx, { params }) => {
      await decline(ctx, params.id)
      return ok
    }
  }),
  sweep: (ctx) => hourly(ctx, 'invitations', () => forgetExpired(ctx)),
  entryDeleted: withdrawForEntry,
  userLeft: withdrawSentBy,
  userErased: forgetInvitee
}
