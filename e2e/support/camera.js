// A camera for the browser: a canvas stream that shows real QR pictures to the real scanner.
import QRCode from 'qrcode'

function installInPage(denied) {
  const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 })
  let picture = null

  function draw() {
    const context = canvas.getContext('2d')
    context.fillStyle = '#6b7280'
    context.fillRect(0, 0, canvas.width, canvas.height)
    if (picture) context.drawImage(picture, (canvas.width - picture.width) / 2, (canvas.height - picture.height) / 2)
  }

  window.showToCamera = async (dataUrl) => {
    const image = dataUrl && Object.assign(new Image(), { src: dataUrl })
    await image?.decode()
    picture = image
    draw()
  }
  if (!navigator.mediaDevices) return
  navigator.mediaDevices.getUserMedia = async () => {
    if (denied) throw new DOMException('Permission denied', 'NotAllowedError')
    const stream = canvas.captureStream(15)
    const timer = setInterval(() => (stream.active ? draw() : clearInterval(timer)), 66)
    return stream
  }
}

/** Replaces the context's camera with one that is `granted` or `denied`. */
export function installCamera(context, permission) {
  return context.addInitScript(installInPage, permission === 'denied')
}

/** Holds a picture, given as a data URL, before the camera. Null takes it away. */
export function showPicture(page, dataUrl) {
  return page.evaluate((url) => window.showToCamera(url), dataUrl)
}

/** Holds a QR code of this text before the camera. */
export async function showCode(page, text) {
  await showPicture(page, await QRCode.toDataURL(text, { scale: 4 }))
}
