// Stand-ins for the phone's native modules, and an engine that lacks what Hermes lacks.
delete Intl.DisplayNames
delete Intl.supportedValuesOf
delete Intl.PluralRules
delete Intl.RelativeTimeFormat
delete Intl.NumberFormat.prototype.formatToParts
delete Array.prototype.toSorted

globalThis.fetch = globalThis.nodeFetch

jest.mock('expo/fetch', () => ({ fetch: globalThis.nodeFetch }))
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'))
jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }))
jest.mock('expo-audio', () => {
  const played = jest.fn()
  const createAudioPlayer = (sound) => ({ seekTo: async () => {}, play: () => played(sound) })
  return { played, createAudioPlayer, setAudioModeAsync: async () => {} }
})
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }))
jest.mock('expo-secure-store', () => {
  const kept = new Map()
  return {
    getItemAsync: async (key) => kept.get(key) ?? null,
    setItemAsync: async (key, value) => void kept.set(key, value),
    deleteItemAsync: async (key) => void kept.delete(key),
  }
})
