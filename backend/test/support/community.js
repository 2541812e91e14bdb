// Attendees, photos and announcements, made through the API.
import sharp from 'sharp'
import { createClient } from './client.js'
import { sell } from './fixtures.js'

export const NOTICE = { title: 'Doors open', body: 'Come in by the east gate.', topic: 'general' }

/** A client that holds a sold ticket's token, with that `ticket`. */
function attendeeOf(server, ticket) {
  return { ...createClient(server.url, ticket.link.split('/').pop()), ticket }
}

/** Sells a ticket and gives its attendee's client, with a push token if one is given. */
export async function addAttendee(server, owner, event, { pushToken, ...fields } = {}) {
  const client = attendeeOf(server, (await sell(owner, event, [fields]))[0])
  if (pushToken) await client.ok.put('/attendee/push-token', { pushToken })
  return client
}

/** A plain picture, as a sharp pipeline. */
export const picture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } })

const SMALL_JPEG = await picture().jpeg().toBuffer()

/** The form that posts these bytes as a photo. */
export function photoForm(bytes = SMALL_JPEG, fields = {}) {
  const form = new FormData()
  form.append('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg')
  for (const [name, value] of Object.entries(fields)) form.append(name, value)
  return form
}

/** Posts a small photo, and gives it with its `path`. */
export async function postPhoto(client, event, fields) {
  const photo = await client.ok.post(`${event.path}/photos`, photoForm(undefined, fields))
  return { ...photo, path: `${event.path}/photos/${photo.id}` }
}
