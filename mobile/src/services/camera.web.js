// The camera in a browser: its QR decoder comes from our server, and its permission is the site's.
import { prepareZXingModule } from 'barcode-detector'
import { Asset } from 'expo-asset'
import decoder from 'zxing-wasm/reader/zxing_reader.wasm'

// Loaded with the app, so that the scanner also starts after the network has gone.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoder).uri }, fireImmediately: true }).catch(
  () => {},
)

/** A page cannot open the browser's settings, so this says where they are. */
export async function openCameraSettings() {
  throw new Error(
    window.isSecureContext
      ? 'Allow the camera in this site’s settings, beside the address bar, then reload.'
      : 'A browser allows the camera only over https.',
  )
}
