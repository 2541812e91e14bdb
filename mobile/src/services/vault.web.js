// A browser has no secure store, so the session token is kept in the site's own storage.
export { default as vault } from '@react-native-async-storage/async-storage'
