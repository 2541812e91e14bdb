// A photo's screen among several people: comments, hiding and deleting.
import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { addAttendee, postPhoto } from '../backend/test/support/community.js'
import { addMember, createEvent } from '../backend/test/support/fixtures.js'
import { comment, openGallery } from './support/gallery.js'
import { loseReply } from './support/lostReply.js'
import { startWorld } from './support/world.js'

const { server, phone, stop } = await startWorld()
after(stop)

async function start() {
  const owner = await server.signIn(undefined, 'Olga')
  const event = await createEvent(owner)
  return { owner, event, staff: await addMember(server, owner, event, 'checkin_staff', 'Sam') }
}

test('staff cannot hide but delete their own, and an Owner hides a comment', async (t) => {
  const { owner, event, staff } = await start()
  const app = await phone(t, owner)
  const names = { firstName: 'Maximiliane', lastName: 'Wolkenstein-Rodenegg' }
  const attendee = await addAttendee(server, owner, event, names)
  const theirs = await postPhoto(attendee, event, { caption: 'From the back row' })
  const own = await postPhoto(staff, event)
  await attendee.ok.post(`${own.path}/comments`, { text: 'Buy cheap tickets at example.com/' + 'x'.repeat(50) })

  await openGallery(app, event)
  await app.tap(/^Photo by Sam/)
  await app.tap(/^Hide comment by Maximiliane/)
  await app.button(/^Show comment by Maximiliane/).waitFor()
  await app.page.setViewportSize({ width: 320, height: 720 })
  await app.text('Hidden').scrollIntoViewIfNeeded()
  await app.shot('gallery-comment-hidden')

  const sam = await phone(t, staff)
  await openGallery(sam, event)
  await sam.tap(/^Photo by Sam/)
  await sam.sees('None yet')
  await comment(sam, 'x'.repeat(301))
  await sam.sees('Use at most 300 characters')
  await comment(sam, 'Oops')
  await sam.button('Delete comment by Sam').waitFor()
  assert.equal(await sam.button(/^(Hide|Show)/).count(), 0)
  await sam.tap('Delete comment by Sam')
  await sam.answer('Delete')
  await sam.sees('None yet')
  await sam.tap('Delete photo')
  await sam.answer('Delete')
  await sam.button('Add Photo').waitFor()
  await sam.button(/^Photo by Sam/).waitFor({ state: 'detached' })

  await sam.tap(/From the back row/)
  await owner.ok.patch(theirs.path, { hidden: true })
  await sam.sees('This photo is no longer here')
  await sam.tap('Back to the gallery')
  await sam.sees('No photos yet')
})

test('the grid and an open photo follow others, and its author deletes a photo that was hidden', async (t) => {
  const { owner, event, staff } = await start()
  const app = await phone(t, staff, { viewport: { width: 320, height: 568 } })
  await openGallery(app, event)
  await app.sees('No photos yet')
  const photo = await postPhoto(staff, event)
  await app.tap(/^Photo by Sam/)
  await app.sees('0 likes')
  await owner.ok.put(`${photo.path}/like`)
  await owner.ok.post(`${photo.path}/comments`, { text: 'Lovely' })
  await app.sees('1 like')
  await app.sees('Lovely')
  const leaver = await addMember(server, owner, event, 'admin')
  await leaver.ok.post(`${photo.path}/comments`, { text: 'Goodbye' })
  await app.sees('Goodbye')
  await leaver.ok.delete('/me')
  await app.lacks('Goodbye')
  await owner.ok.patch(photo.path, { hidden: true })
  await app.sees('This photo is no longer here')
  await app.shot('gallery-own-hidden')
  await app.tap('Delete photo')
  await app.answer('Delete')
  await app.sees('No photos yet')
  assert.deepEqual((await owner.ok.get(`${event.path}/photos`)).photos, [])
})

test('after a lost reply, another try makes no second comment, and other words stay in the box', async (t) => {
  const { owner, event } = await start()
  const photo = await postPhoto(owner, event)
  const app = await phone(t, owner)
  const thread = async () => (await owner.ok.get(photo.path)).comments.map(({ text }) => text)
  await openGallery(app, event)
  await app.tap(/^Photo by Olga/)
  await loseReply(app, '**/comments', () => comment(app, 'One'))
  await app.tap('Post comment')
  await app.sees('Your first try went through, so the comment is posted once.')

  await loseReply(app, '**/comments', () => comment(app, 'Two'))
  await comment(app, 'Three')
  await app.sees(/These words are not posted yet/)
  assert.deepEqual(await thread(), ['One', 'Two'])
  await app.tap('Post comment')
  await app.sees('Comment posted.')
  assert.deepEqual(await thread(), ['One', 'Two', 'Three'])
})
