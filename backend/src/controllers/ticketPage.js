// What a personal link opens: the ticket page, Join, and the calendar file.
import { randomUUID } from 'node:crypto'
import { hasEnded } from '../../../shared/src/eventStatus.js'
import { joinState } from '../../../shared/src/formats.js'
import { sentAnnouncements } from '../services/community/announcements.js'
import { loadEvent } from '../services/events/events.js'
import { ticketLink } from '../services/door/tickets.js'
import { notFound } from '../utils/apiError.js'
import { calendarFile } from '../views/calendarFile.js'
import { pageFrame } from '../views/pageFrame.js'
import { ticketPage, unknownLinkPage } from '../views/ticketPage.js'

const NO_MEMBER = { userId: null, role: null, deviceId: null }
const FONT_CACHE = { 'Cache-Control': 'public, max-age=2592000' }

const frameOf = (req) => pageFrame(req.app.locals.settings.publicUrl)

function stateOf(event, ticket, now) {
  if (ticket.status === 'cancelled') return 'cancelled'
  return hasEnded(event, now) ? 'ended' : joinState(event, now)
}

async function openLink(req) {
  const { db, settings } = req.app.locals
  const ticket = await db('tickets')
    .join('ticketTypes', 'ticketTypes.id', 'tickets.ticketTypeId')
    .where({ linkToken: req.params.token })
    .first('tickets.*', { typeName: 'ticketTypes.name' })
  if (!ticket) throw notFound('Ticket')
  const event = await loadEvent(db, ticket.eventId)
  const now = req.app.locals.now()
  const link = ticketLink(settings, ticket)
  return { event, ticket, now, link, path: new URL(link).pathname, state: stateOf(event, ticket, now) }
}

async function sendPage(req, res, view) {
  const announcements = view.state === 'cancelled' ? [] : await sentAnnouncements(req.app.locals.db, view.event.id)
  res.send(frameOf(req).wrap(await ticketPage({ ...view, announcements })))
}

/** Keeps every reply under a link out of caches, search engines and Referer headers. */
export function keepPrivate(req, res, next) {
  res.set(frameOf(req).headers)
  next()
}

/** The page. It changes nothing, since mail scanners open links too. */
export async function show(req, res) {
  await sendPage(req, res, await openLink(req))
}

/** Checks the ticket in while joining is open, and leads to the meeting. */
export async function join(req, res) {
  const view = await openLink(req)
  if (view.state === 'open') {
    const checkIn = { id: randomUUID(), type: 'check_in', method: 'link', code: view.ticket.code, at: view.now }
    const reply = await req.app.locals.desk.submit(view.event.id, NO_MEMBER, [checkIn])
    const [{ result }] = reply.results ?? reply
    // The ticket was cancelled, or the event ended, since it was read.
    if (result === 'cancelled') view.state = 'cancelled'
    if (result === 'refused') view.state = 'ended'
  }
  if (['open', 'overrun'].includes(view.state)) return res.redirect(303, view.event.meetingUrl)
  await sendPage(req, res.status(409), { ...view, joinRefused: true })
}

/** Leads from Join's address, which a browser may reopen, back to the page. */
export async function backToPage(req, res) {
  res.redirect(303, (await openLink(req)).path)
}

/** The event as a calendar file. */
export async function calendar(req, res) {
  const file = calendarFile(await openLink(req))
  res.attachment('event.ics').send(file)
}

/** Sends one of the page's font files. The package may be installed below a folder such as `.npm`. */
export function font(file) {
  return (_req, res) => res.sendFile(file, { dotfiles: 'allow', headers: FONT_CACHE })
}

/** Answers an unknown or unreadable link with a page, where the API would give JSON. */
export function explainUnknownLink(error, req, res, next) {
  if (error.status !== 404 && !(error instanceof URIError)) return next(error)
  res.status(404).send(frameOf(req).wrap(unknownLinkPage()))
}
