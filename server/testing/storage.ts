import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import pg from 'pg'

/** Set by `npm run test:postgres`; without it the tests use the embedded database. */
export const postgresUrl = process.env.TEST_DATABASE_URL

async function administer(statement) {
  const client = new pg.Client(postgresUrl)
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

/** A database of the test's own: empty, or a copy of the one named `template`. */
export async function scratchStorage(template?: string, isEmbedded = !postgresUrl) {
  const name = `concierge_${randomUUID().replaceAll('-', '')}`
  const dataDir = path.join(os.tmpdir(), name)
  if (isEmbedded) {
    if (template) fs.cpSync(path.join(os.tmpdir(), template), dataDir, { recursive: true })
    return {
      name,
      dataDir,
      databaseUrl: undefined,
      remove: async () => fs.rmSync(dataDir, { recursive: true, force: true })
    }
  }
  await administer(`create database ${name} template ${template ?? 'template0'}`)
  const url = new URL(postgresUrl)
  url.pathname = name
  return {
    name,
    dataDir,
    databaseUrl: url.href,
    remove: () => administer(`drop database ${name} with (force)`)
  }
}
