// Hints that the network may have changed. They only prompt a retry: a venue's Wi-Fi often has no internet.
import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'

// By default NetInfo asks a Google address whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: true })

/** Calls back when the connection changes or the app comes to the front. Gives a function that stops it. */
export function onNetworkHint(callback) {
  let last
  const stopNetInfo = NetInfo.addEventListener(({ type, isConnected }) => {
    const current = `${type} ${isConnected}`
    if (last && last !== current) callback()
    last = current
  })
  const appState = AppState.addEventListener('change', (state) => state === 'active' && callback())
  return () => {
    stopNetInfo()
    appState.remove()
  }
}
