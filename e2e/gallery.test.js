// The gallery: posting, failed uploads and paging.
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import sharp from 'sharp'
import { addAttendee, photoForm } from '../backend/test/support/community.js'
import { eventually } from '../backend/test/support/eventually.js'
import { addMember, createEvent } from '../backend/test/support/fixtures.js'
import { LIMITS } from '../shared/src/limits.js'
import { addPhoto, comment, landscape, openGallery, pickFile, storedFiles } from './support/gallery.js'
import { startWorld } from './support/world.js'

const { server, phone, stop } = await startWorld()
after(stop)

const photosFor = async (client, event) => (await client.ok.get(`${event.path}/photos`)).photos
const tiles = (app) => app.button(/^Photo by /)

async function start(t, options) {
  const owner = await server.signIn(undefined, 'Olga')
  const event = await createEvent(owner)
  return { owner, event, app: await phone(t, owner, options) }
}

test('acceptance check 12: a photo is posted, liked and discussed, and once hidden is gone for attendees', async (t) => {
  const { owner, event, app } = await start(t)
  const attendee = await addAttendee(server, owner, event)
  await openGallery(app, event)
  await app.sees('No photos yet')
  await app.shot('gallery-empty')
  await addPhoto(app, 'Doors open')
  await app.tap('Photo by Olga, Doors open, 0 likes, 0 comments')
  await app.tap('Like')
  await app.sees('1 like')
  await comment(app, 'What a <b>view</b>')
  await app.sees('1 comment')
  await app.sees('What a <b>view</b>')
  await app.page.waitForFunction(() => document.querySelector('img[alt="Photo by Olga"]')?.naturalWidth === 800)
  await app.shot('gallery-photo')
  await app.back()
  await app.button('Photo by Olga, Doors open, 1 like, 1 comment').waitFor()
  const [photo] = await photosFor(attendee, event)
  assert.equal((await attendee.get(photo.url)).status, 200)

  const admin = await phone(t, await addMember(server, owner, event, 'admin'))
  await openGallery(admin, event)
  await tiles(admin).click()
  await admin.tap('Hide photo')
  await admin.sees('This photo is hidden. Only Owners and Admins see it.')
  assert.equal(await admin.button(/^Delete/).count(), 0)
  assert.deepEqual(await photosFor(attendee, event), [])
  assert.equal((await attendee.get(photo.url)).status, 404)
  await admin.tap('Show photo')
  await admin.button('Hide photo').waitFor()
  assert.equal((await photosFor(attendee, event)).length, 1)
})

test('the phone uploads an upright copy of at most 2048 px, with no metadata, and never enlarges', async (t) => {
  const { event, app } = await start(t)
  await openGallery(app, event)
  await app.page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof FormData) window.uploaded = body.get('photo')
      send.call(this, body)
    }
  })
  const sideways = landscape(3000, 1000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .withMetadata({ orientation: 6 })
  for (const [caption, picture, type, size] of [
    ['Sideways', sideways.jpeg(), 'image/jpeg', [683, 2048]],
    ['Small', landscape(300, 200).png(), 'image/png', [300, 200]],
  ]) {
    await addPhoto(app, caption, await picture.toBuffer(), type)
    await app.button(new RegExp(`^Photo by Olga, ${caption}`)).waitFor()
    const bytes = await app.page.evaluate(async () => new Uint8Array(await window.uploaded.arrayBuffer()))
    const { format, width, height, exif } = await sharp(bytes).metadata()
    assert.deepEqual([format, width, height, exif], [type.slice('image/'.length), ...size, undefined])
  }
  assert.match(await tiles(app).first().getAttribute('aria-label'), /Small/)
})

test('a file that is too large, of another kind or broken is refused, and the caption has a limit', async (t) => {
  const { event, app } = await start(t, { viewport: { width: 320, height: 640 } })
  await openGallery(app, event)
  await app.tap('Add Photo')
  const jpeg = await landscape(600, 800).jpeg().toBuffer()
  await pickFile(app, Buffer.concat([jpeg], LIMITS.photoBytes + 1))
  await app.sees('This photo is over 15 MB. Choose a smaller one.')
  await app.shot('gallery-add-refused')
  await pickFile(app, await landscape(40, 30).gif().toBuffer(), 'image/gif')
  await app.sees('Choose a JPEG, PNG or HEIC photo.')
  await pickFile(app, Buffer.from('not a photo'))
  await app.sees(/^This photo could not be read/)

  await pickFile(app, Buffer.concat([jpeg], LIMITS.photoBytes))
  await app.fill('Caption (optional)', 'word '.repeat(61))
  await app.sees('304/300 · 4 too many')
  await app.shot('gallery-add')
  await app.tap('Post photo')
  await app.sees('Use at most 300 characters')
  await app.back()
  await app.answer('Discard')
  await app.sees('No photos yet')
})

test('the camera takes a photo, also after the event has ended, and a denied camera offers the settings', async (t) => {
  const owner = await server.signIn(undefined, 'Olga')
  const event = await createEvent(owner)
  await owner.ok.post(`${event.path}/end`)
  const [app, denied] = [await phone(t, owner), await phone(t, owner, { camera: 'denied' })]
  for (const each of [app, denied]) {
    await openGallery(each, event)
    await each.tap('Add Photo')
    await each.tap('Take a photo')
  }
  await denied.sees('The camera is not allowed')
  await denied.button('Open settings').waitFor()
  await denied.shot('gallery-camera-denied')

  await app.page.waitForFunction(() => document.querySelector('video')?.readyState === 4)
  await app.shot('gallery-camera')
  await app.tap('Take photo')
  await app.tap('Post photo')
  await app.tap('Photo by Olga, 0 likes, 0 comments')
  await app.tap('Like')
  await app.tap('Unlike')
  await app.button('Like').waitFor()
  await app.sees('0 likes')
})

test('a failed upload outlives a restart, and Retry after a lost reply posts it once', async (t) => {
  const { owner, event, app } = await start(t)
  await openGallery(app, event)
  await app.sees('No photos yet')
  await app.context.setOffline(true)
  await addPhoto(app, 'Not wanted')
  await app.sees('Not uploaded')
  await app.tap('Discard')
  await app.answer('Discard')
  await app.lacks('Not wanted')
  await addPhoto(app, 'Keynote')
  await app.sees('Not uploaded')
  await app.shot('gallery-upload-failed')
  await app.context.setOffline(false)

  await app.page.reload()
  await app.sees('It is kept on this phone.')
  assert.equal(await storedFiles(app), 1)
  await app.page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype
    XMLHttpRequest.prototype.send = function (body) {
      if (!(body instanceof FormData)) return send.call(this, body)
      XMLHttpRequest.prototype.send = send
      // The server takes the photo, but the app hears only of a broken connection.
      this.onloadend = this.onerror
      send.call(this, body)
    }
  })
  await app.tap('Retry')
  await app.sees(/^No network/)
  assert.equal((await photosFor(owner, event)).length, 1)
  await app.tap('Retry')
  await app.button(/^Photo by Olga, Keynote/).waitFor()
  await eventually(async () => assert.equal(await storedFiles(app), 0))
  assert.equal((await photosFor(owner, event)).length, 1)
})

test('an unsent photo is its user’s, and waits for them after their session has lapsed', async (t) => {
  const { owner, event, app } = await start(t)
  const admin = await addMember(server, owner, event, 'admin')
  async function become({ token, user }) {
    const stored = { 'session.token': token, 'session/user': JSON.stringify(user) }
    await app.stored(stored)
    await app.page.goto(`${server.url}/app/`)
    await openGallery(app, event)
  }
  await openGallery(app, event)
  await app.sees('No photos yet')
  await owner.ok.post('/auth/sign-out')
  await addPhoto(app, 'Mine')
  await app.sees(/^Your session has ended/)

  await become(admin)
  await app.sees('No photos yet')
  await app.tap('All events')
  await app.tap('Settings')
  await app.tap('Sign out')
  await app.sees('Sign in')

  await become(await server.signIn(owner.user.email))
  await app.tap('Retry')
  await app.button(/^Photo by Olga, Mine/).waitFor()
})

test('a transparent PNG is white where it was clear', async (t) => {
  const { owner, event, app } = await start(t)
  const clear = sharp({ create: { width: 3000, height: 20, channels: 4, background: '#0000' } })
  await openGallery(app, event)
  await addPhoto(app, 'Logo', await clear.png().toBuffer(), 'image/png')
  await tiles(app).waitFor()
  const [{ url }] = await photosFor(owner, event)
  const { channels } = await sharp((await owner.get(url)).bytes).stats()
  assert.deepEqual(
    channels.map(({ min }) => min),
    [255, 255, 255],
  )
})

test('a large gallery is paged, newest first, from thumbnails alone', async (t) => {
  const { owner, event, app } = await start(t)
  for (let number = 1; number <= 130; number++) {
    const bytes = await landscape(120, 90, number * 47)
      .jpeg()
      .toBuffer()
    const { id } = await owner.ok.post(`${event.path}/photos`, photoForm(bytes, { caption: `No ${number}` }))
    if (number === 129) await owner.ok.put(`${event.path}/photos/${id}/like`)
    if (number === 126) await owner.ok.patch(`${event.path}/photos/${id}`, { hidden: true })
  }
  const requested = []
  app.page.on('request', (request) => requested.push(request.url()))
  await app.context.route('**/photos?*', (route) => route.abort())
  await openGallery(app, event)
  await app.sees('Could not load the gallery')
  await app.shot('gallery-failing')
  await app.context.unroute('**/photos?*')
  await app.tap('Try again')
  assert.match(await tiles(app).first().getAttribute('aria-label'), /No 130,/)
  await app.shot('gallery-full')

  await app.page.mouse.move(195, 400)
  await eventually(async () => {
    await app.page.mouse.wheel(0, 600)
    assert.equal(await app.button(/, No 1,/).count(), 1)
  }, 60_000)
  assert.ok(requested.some((url) => url.endsWith('/thumbnail')))
  assert.ok(!requested.some((url) => url.endsWith('/file')))
})
