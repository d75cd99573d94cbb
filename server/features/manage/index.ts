import { manageContract } from '@/domain/contracts/manage'
import type { Feature } from '@/server/core/feature'
import { implement, ok } from '@/server/http/handlers'

import { addAmenity, affectedReservations, allAmenities, changeAmenity } from './amenities'
import { chargesCsv } from './charges'
import { moveOut, previewMoveOut, removePerson } from './moveOut'
import { addService, affectedRequests, allServices, changeService } from './services'
import { addStaff, listStaff, removeStaff, setCanManage } from './staff'
import { addUnit, changeUnit, readUnit, retiredUnits, setUnitActive } from './units'

export const manageFeature: Feature = {
  routes: implement(manageContract, {
    'GET /retired-units': (ctx, { query }) => retiredUnits(ctx, query),
    'GET /units/:id': (ctx, { params }) => readUnit(ctx, params.id),
    'POST /units': (ctx, { body }) => addUnit(ctx, body),
    'PUT /units/:id': (ctx, { params, body }) => changeUnit(ctx, params.id, body),
    'POST /units/:id/retire': (ctx, { params }) => setUnitActive(ctx, params.id, false),
    'POST /units/:id/restore': (ctx, { params }) => setUnitActive(ctx, params.id, true),
    'GET /households/:id/move-out': (ctx, { params }) => previewMoveOut(ctx, params.id),
    'POST /households/:id/move-out': async (ctx, { params }) => {
      await moveOut(ctx, params.id)
      return ok
    },
    'DELETE /households/:id/people/:userId': async (ctx, { params }) => {
      await removePerson(ctx, params.id, params.userId)
      return ok
    },

    'GET /staff': (ctx, { query }) => listStaff(ctx, query),
    'POST /staff': (ctx, { body }) => addStaff(ctx, body),
    'PATCH /staff/:id': (ctx, { params, body }) => setCanManage(ctx, params.id, body.canManage),
    'DELETE /staff/:id': async (ctx, { params }) => {
      await removeStaff(ctx, params.id)
      return ok
    },

    'GET /catalog/amenities': async (ctx) => ({ items: await allAmenities(ctx) }),
    'POST /amenities': (ctx, { body }) => addAmenity(ctx, body),
    'POST /amenities/:id/affected': async (ctx, { params, body }) => ({
      items: await affectedReservations(ctx, params.id, body)
    }),
    'PUT /amenities/:id': (ctx, { params, body }) => changeAmenity(ctx, params.id, body),

    'GET /catalog/services': async (ctx) => ({ items: await allServices(ctx) }),
    'POST /services': (ctx, { body }) => addService(ctx, body),
    'POST /services/:id/affected': async (ctx, { params, body }) => ({
      items: await affectedRequests(ctx, params.id, body)
    }),
    'PUT /services/:id': (ctx, { params, body }) => changeService(ctx, params.id, body),

    'GET /charges.csv': async (ctx, { query }) => ({
      content: await chargesCsv(ctx, query),
      mediaType: 'text/csv; charset=utf-8',
      downloadAs: `charges-${query.from}-to-${query.to}.csv`
    })
  })
}
