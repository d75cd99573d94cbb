import { defineConfig } from 'vitest/config'

const resolve = { alias: { '@': import.meta.dirname } }
const FAULTS = 'server/faults.test.ts'
const withDatabase = {
  globalSetup: 'server/testing/globalSetup.ts',
  testTimeout: 120_000,
  hookTimeout: 120_000
}

export default defineConfig({
  test: {
    projects: [
      { resolve, test: { name: 'rules', include: ['domain/**/*.test.ts'] } },
      {
        resolve,
        test: {
          ...withDatabase,
          name: 'server',
          include: ['{server,db}/**/*.test.ts'],
          exclude: [FAULTS]
        }
      },
      {
        resolve,
        test: {
          ...withDatabase,
          name: 'server-faults',
          include: [FAULTS],
          sequence: { groupOrder: 1 }
        }
      }
    ]
  }
})
