// The phone's storage of texts by key.
export { default as storage } from '@react-native-async-storage/async-storage'
