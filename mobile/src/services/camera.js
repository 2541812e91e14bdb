// The way to the camera's permission, once it has been denied.
import { Linking } from 'react-native'

/** Opens the app's page in the phone's settings. */
export const openCameraSettings = () => Linking.openSettings()
