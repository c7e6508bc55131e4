const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'kdbush',
  'lucide',
  'nanoid',
  'nativewind',
  'standard-navigation',
  'supercluster',
]

function createProject(platform) {
  const babelOptions = {
    caller: { name: 'metro', bundler: 'jest', platform },
    // The preset leaves import() to Metro.
    plugins: ['@babel/plugin-transform-dynamic-import'],
  }
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    testEnvironment: './test/environment.js',
    resolver: './test/resolver.js',
    transform: {
      '\\.(mjs|[jt]sx?)$': ['babel-jest', babelOptions],
      '\\.ttf$': './test/asset-path-transformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['./test/setup.ts'],
  }
}

module.exports = {
  globalSetup: './test/global-setup.js',
  // The first test of a run with a cold cache also transforms React Native.
  testTimeout: 300_000,
  projects: ['ios', 'android'].map(createProject),
}
