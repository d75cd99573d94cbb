import { communityContract } from '@/domain/contracts/community'
import type { Feature } from '@/server/core/feature'
import { implement, ok } from '@/server/http/handlers'

import { listReplies, listThreads, readThread, reply, startThread } from './forum'
import { dismissReports, erasePostsOf, listReported, removePost, reportPost } from './moderation'
import { listPolls, openPoll, readPoll, vote, withdrawPoll } from './polls'
import { listUpdates, publishUpdate, readUpdate, withdrawUpdate } from './updates'

export const communityFeature: Feature = {
  routes: implement(communityContract, {
    'GET /updates': (ctx, { query }) => listUpdates(ctx, query),
    'GET /updates/:id': (ctx, { params }) => readUpdate(ctx, params.id),
    'POST /updates': (ctx, { body }) => publishUpdate(ctx, body),
    'DELETE /updates/:id': (ctx, { params }) => withdrawUpdate(ctx, params.id).then(() => ok),
    'GET /polls': (ctx, { query }) => listPolls(ctx, query),
    'GET /polls/:id': (ctx, { params }) => readPoll(ctx, params.id),
    'POST /polls': (ctx, { body }) => openPoll(ctx, body),
    'DELETE /polls/:id': (ctx, { params }) => withdrawPoll(ctx, params.id).then(() => ok),
    'POST /polls/:id/votes': (ctx, { params, body }) => vote(ctx, params.id, body.optionIndex),
    'GET /threads': (ctx, { query }) => listThreads(ctx, query),
    'GET /threads/:id': (ctx, { params }) => readThread(ctx, params.id),
    'POST /threads': (ctx, { body }) => startThread(ctx, body),
    'GET /threads/:id/replies': (ctx, { params, query }) => listReplies(ctx, params.id, query),
    'POST /threads/:id/replies': (ctx, { params, body }) => reply(ctx, params.id, body.body),
    'DELETE /posts/:id': (ctx, { params }) => removePost(ctx, params.id).then(() => ok),
    'POST /posts/:id/report': (ctx, { params, body }) =>
      reportPost(ctx, params.id, body.reason).then(() => ok),
    'GET /desk/reported-posts': (ctx, { query }) => listReported(ctx, query),
    'DELETE /posts/:id/reports': (ctx, { params }) => dismissReports(ctx, params.id).then(() => ok)
  }),
  userErased: (ctx, user) => erasePostsOf(ctx, user.id)
}
