// Renders the real app as iOS and as Android. Only native modules and the network are stood in for.
const path = require('node:path')
const { moduleNameMapper } = require('@react-native/jest-preset')
const android = require('jest-expo/android/jest-preset')
const ios = require('jest-expo/ios/jest-preset')

const SCRIPTS = '\\.[jt]sx?$'
/** The packages that reach a phone as ES modules or as source. */
const UNBUILT = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  'firebase',
  '@firebase/(functions|util)',
  'lucide-react-native',
  'react-freeze',
  'stemmer',
]

const configFile = require.resolve('../../mobile/babel.config')
const plugins = [
  // As in a release.
  'react-native-paper/babel',
  // Metro loads `import()` itself. Jest needs it turned into `require`.
  require.resolve('@babel/plugin-transform-dynamic-import'),
]

function project(platform, preset) {
  // Jest allows watch plugins only at the top level.
  const { watchPlugins, transform, ...settings } = preset
  const { [SCRIPTS]: scripts, ...assets } = transform
  const caller = { ...scripts[1].caller, engine: 'hermes' }
  return {
    ...settings,
    rootDir: path.join(__dirname, '../..'),
    roots: [__dirname],
    testMatch: [`**/${platform}.test.ts`],
    transform: {
      ...assets,
      '\\.m?[jt]sx?$': ['babel-jest', { caller, configFile, plugins }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNBUILT.join('|')})`],
    // Without jest-expo's alias for an icon package that the app does not have.
    moduleNameMapper,
    resolver: require.resolve('./support/resolver'),
    setupFilesAfterEnv: [
      require.resolve('./support/mockNative.ts'),
      require.resolve('./support/setup.ts'),
    ],
  }
}

module.exports = {
  projects: [project('ios', ios), project('android', android)],
  maxWorkers: 2,
  verbose: true,
  // The tests run on a fake clock. This only ends a hang, and has room for a cold Babel cache.
  testTimeout: 600_000,
}
