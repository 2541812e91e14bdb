// What stands between a page and the camera.

export const needsHttps = !window.isSecureContext

/** A page cannot open the browser's settings, so this says where they are. */
export async function openCameraSettings() {
  throw new Error('Allow the camera in this site’s settings, beside the address bar, then reload.')
}
