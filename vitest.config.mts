import { defineConfig } from 'vitest/config'

const resolve = { alias: { '@': import.meta.dirname } }
const FAULTS = 'server/faults.test.ts'
const withDatabase = {
  globalSetup: 'server/testing/globalSetup.ts',
  testTimeout: 120_000,
  hookTimeout: 120_000,
  // Every test has its own database, so files can share their imports and the compiled WebAssembly.
  isolate: false,
  restoreMocks: true
}

export default defineConfig({
  test: {
    maxWorkers: '100%',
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
