// Asks for the camera, and keeps the screen awake while the scanner is open.
import { Camera } from 'expo-camera'
import { useKeepAwake } from 'expo-keep-awake'
import { useCallback, useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { openCameraSettings } from '../../services/camera'
import { useAction } from '../useAction.js'

/** Gives `access` (`asking`, `granted`, `denied` or `failed`), `onMountError` for the camera and `openSettings`. */
export function useCameraAccess() {
  const [access, setAccess] = useState('asking')
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => setAccess(granted ? 'granted' : 'denied'),
      () => setAccess('failed'),
    )
  }, [])

  // Coming back from the settings, where it may have been allowed.
  useEffect(() => {
    if (access !== 'denied') return
    const subscription = AppState.addEventListener('change', async (state) => {
      const permission = state === 'active' && (await Camera.getCameraPermissionsAsync().catch(() => null))
      if (permission?.granted) setAccess('granted')
    })
    return () => subscription.remove()
  }, [access])

  const onMountError = useCallback(() => setAccess('failed'), [])
  return { access, onMountError, openSettings: useAction(openCameraSettings) }
}
