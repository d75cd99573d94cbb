import { defineConfig } from 'vitest/config'

const resolve = { alias: { '@': import.meta.dirname } }

export default defineConfig({
  test: {
    projects: [
      { resolve, test: { name: 'rules', include: ['domain/**/*.test.ts'] } },
      {
        resolve,
        test: {
          name: 'server',
          include: ['{server,db}/**/*.test.ts'],
          globalSetup: 'server/testing/globalSetup.ts',
          testTimeout: 120_000,
          hookTimeout: 120_000
        }
      }
    ]
  }
})
