// React Native's test environment, with Node's own fetch kept aside before Expo replaces it.
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js')

module.exports = class extends ReactNativeEnvironment {
  timeouts = []

  constructor(...args) {
    super(...args)
    this.global.nodeFetch = fetch
    this.global.setTimeout = (...timing) => {
      const timeout = setTimeout(...timing)
      this.timeouts.push(timeout)
      return timeout
    }
  }

  // Libraries wait out throttles that cannot be cancelled. As on a phone, those end with the app.
  teardown() {
    this.timeouts.forEach(clearTimeout)
    return super.teardown()
  }
}
