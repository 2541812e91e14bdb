// React Native's test environment, with Node's own fetch kept aside before Expo replaces it.
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js')

module.exports = class extends ReactNativeEnvironment {
  constructor(...args) {
    super(...args)
    this.global.nodeFetch = fetch
  }
}
