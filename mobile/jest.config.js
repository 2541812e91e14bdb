// Runs the whole app under jest-expo, once as iOS and once as Android, against the real server.
const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/*.test.jsx'],
  testEnvironment: '<rootDir>/test/screens/support/environment.cjs',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/screens/support/setup.js'],
  moduleNameMapper: {
    // Node's build, since there is no XMLHttpRequest here.
    '^axios$': '<rootDir>/../node_modules/axios/dist/node/axios.cjs',
    // The source that Metro bundles. The worklets of its CommonJS build capture all of React Native.
    '^@gorhom/bottom-sheet$': '<rootDir>/../node_modules/@gorhom/bottom-sheet/src/index.ts',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native|@?expo|@react-navigation|@gorhom|standard-navigation|uuid))',
  ],
})

export default {
  globalSetup: '<rootDir>/test/screens/support/startServer.cjs',
  globalTeardown: '<rootDir>/test/screens/support/stopServer.cjs',
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
}
