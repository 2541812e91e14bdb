// Steps in the gallery that several browser tests take.
import sharp from 'sharp'

/** A drawing of a hill under a sun, as a sharp pipeline. */
export function landscape(width, height, hue = 200) {
  const shapes = `<rect width="4" height="3" fill="hsl(${hue},70%,70%)"/><circle cx="2.7" cy="1" r=".4" fill="gold"/>
    <ellipse cx="1.5" cy="3.2" rx="3" ry="1.3" fill="hsl(${hue + 300},45%,40%)"/>`
  const size = `width="${width}" height="${height}" viewBox="0 0 4 3" preserveAspectRatio="none"`
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${shapes}</svg>`))
}

/** Opens an event's Gallery tab. */
export async function openGallery(app, event) {
  await app.openEvent(event.name)
  await app.tab('Gallery')
}

/** On Add Photo, picks these bytes from the library. */
export async function pickFile(app, buffer, mimeType = 'image/jpeg') {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap('Choose from the library')])
  await chooser.setFiles({ name: mimeType.replace('/', '.'), mimeType, buffer })
}

/** From the Gallery tab, posts a photo from the library. */
export async function addPhoto(app, caption, bytes, mimeType) {
  await app.tap('Add Photo')
  await pickFile(app, bytes ?? (await landscape(800, 600).jpeg().toBuffer()), mimeType)
  await app.fill('Caption (optional)', caption)
  await app.tap('Post photo')
}

/** How many photo files the browser has stored. */
export function storedFiles(app) {
  return app.page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('keyval-store').onsuccess = ({ target: { result: database } }) => {
          const request = database.transaction('keyval').objectStore('keyval').count()
          request.onsuccess = () => resolve(request.result)
        }
      }),
  )
}

/** On a photo's screen, posts a comment. */
export async function comment(app, text) {
  await app.fill('Add a comment', text)
  await app.tap('Post comment')
}
