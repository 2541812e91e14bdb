// What stands between the app and the camera.
import { Linking } from 'react-native'

/** Only a browser ties the camera to https. */
export const needsHttps = false

/** Opens the app's page in the phone's settings. */
export const openCameraSettings = () => Linking.openSettings()
