// Asks for the camera, and keeps the screen awake while the scanner is open.
import { Camera } from 'expo-camera'
import { useKeepAwake } from 'expo-keep-awake'
import { useCallback, useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { needsHttps, openCameraSettings } from '../../services/camera'
import { useAction } from '../useAction.js'

const TROUBLES = {
  denied: { title: 'The camera is not allowed', text: 'Allow it in the settings.' },
  failed: { title: 'The camera did not start', text: 'Another app may be using it.' },
  insecure: { title: 'The camera needs https', text: 'Ask the organizer for an address that starts with https.' },
  unloaded: { title: 'The scanner did not load', text: 'It needs the network once.' },
}

/**
 * Gives whether the camera is `granted`, and `onMountError` for it. Else there may be a `trouble`: a `title`, a
 * `text`, and the props of a button as its `remedy` if the user has one.
 */
export function useCameraAccess() {
  const [access, setAccess] = useState(needsHttps ? 'insecure' : 'asking')
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })

  useEffect(() => {
    if (access !== 'asking') return
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => setAccess(granted ? 'granted' : 'denied'),
      () => setAccess('failed'),
    )
  }, [access])

  // Coming back from the settings, where it may have been allowed.
  useEffect(() => {
    if (access !== 'denied') return
    const subscription = AppState.addEventListener('change', async (state) => {
      const permission = state === 'active' && (await Camera.getCameraPermissionsAsync().catch(() => null))
      if (permission?.granted) setAccess('granted')
    })
    return () => subscription.remove()
  }, [access])

  const onMountError = useCallback((error) => setAccess(error.access ?? 'failed'), [])
  const settings = { label: 'Open settings', icon: 'settings', ...useAction(openCameraSettings) }
  const retry = { label: 'Try again', icon: 'refresh-cw', onPress: () => setAccess('asking') }
  const remedy = { denied: settings, failed: retry, unloaded: retry }[access]
  return { granted: access === 'granted', onMountError, trouble: TROUBLES[access] && { ...TROUBLES[access], remedy } }
}
