const transformed = [
  '.*react-native.*',
  'expo.*',
  '@expo.*',
  '@react-navigation/.*',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
  'marked'
]

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['app', 'components', 'hooks', 'lib', 'utils'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/app/testing/setup.ts'],
  moduleNameMapper: {
    // As Metro does; in the compiled copy its gestures are not recognised as worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '\\.css$': '<rootDir>/app/testing/noStyles.ts',
    '^@/(.*)$': '<rootDir>/$1'
  },
  transformIgnorePatterns: [`node_modules/(?!(${transformed.join('|')})/)`]
})

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 }
