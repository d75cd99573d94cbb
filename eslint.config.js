const { defineConfig } = require('eslint/config')
const expo = require('eslint-config-expo/flat')

// Imports run one way: each folder may use only those after it.
const appLayers = ['app', 'components', 'hooks', 'lib', 'utils', 'domain']
const serverSide = ['server', 'db']

const forbid = (folder, others) => ({
  files: [`${folder}/**`],
  ignores: ['**/*.test.*', '**/testing/**'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(@/|(\\.\\./)+)(${others.join('|')})/`,
            message: `${folder}/ may not import that.`
          }
        ]
      }
    ]
  }
})

module.exports = defineConfig([
  { ignores: ['dist', '.expo', '.data', 'test-results'] },
  expo,
  {
    rules: {
      // tsc already checks these, and far faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/export': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [
            { pattern: 'react', group: 'builtin', position: 'before' },
            { pattern: 'react-native', group: 'external', position: 'before' },
            { pattern: '@/**', group: 'internal' }
          ],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true }
        }
      ]
    }
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', '**/testing/**', '**/testing.ts', 'e2e/**', 'db/columns.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }]
    }
  },
  ...appLayers.map((layer, index) => forbid(layer, [...appLayers.slice(0, index), ...serverSide])),
  forbid('server', appLayers.slice(0, -1)),
  forbid('db', [...appLayers.slice(0, -1), 'server']),
  {
    files: ['components/common/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@/(app|server|db)/|^@/lib/api/(request|http)$',
              message: 'Common components never fetch.'
            }
          ]
        }
      ]
    }
  },
  {
    files: ['server/**', 'db/**', 'e2e/**', 'bench/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' }
  }
])
