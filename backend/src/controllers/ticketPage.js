// What a personal link opens: the ticket page, Join, and the calendar file.
import { gzipSync } from 'node:zlib'
import { once } from 'es-toolkit'
import { recordJoin } from '../services/links/joins.js'
import { openLink } from '../services/links/linkView.js'
import { calendarFile } from '../views/calendarFile.js'
import { fontSheet } from '../views/pageFonts.js'
import { framePage, PAGE_HEADERS } from '../views/pageFrame.js'
import { pageVersion, ticketPage, unknownLinkPage } from '../views/ticketPage.js'

const fontFiles = once(() => {
  const plain = Buffer.from(fontSheet())
  return { plain, zipped: gzipSync(plain) }
})

const linkOf = (req) => openLink(req.app.locals, req.params.token)

const sendPage = (req, res, page) => res.send(framePage(req.app.locals.settings.publicUrl, page))

/** Keeps every reply under a link out of caches, search engines and Referer headers. */
export function keepPrivate(_req, res, next) {
  res.set(PAGE_HEADERS)
  next()
}

/** The page, or 204 for an open one that has `seen` its version. It changes nothing, since mail scanners open links. */
export async function show(req, res) {
  const view = await linkOf(req)
  if (req.query.seen === pageVersion(view)) return res.status(204).end()
  sendPage(req, res, await ticketPage(view))
}

/** Checks the ticket in while joining is open, and leads to the meeting. */
export async function join(req, res) {
  const view = await linkOf(req)
  const state = view.state === 'open' ? await recordJoin(req.app.locals, view) : view.state
  if (['open', 'overrun'].includes(state)) return res.redirect(303, view.event.meetingUrl)
  sendPage(req, res.status(409), await ticketPage({ ...view, state, joinRefused: true }))
}

/** Leads from Join's address, which a browser may reopen, back to the page. */
export async function backToPage(req, res) {
  res.redirect(303, (await linkOf(req)).path)
}

/** The event as a calendar file. */
export async function calendar(req, res) {
  const file = calendarFile(await linkOf(req))
  res.attachment('event.ics').send(file)
}

/** The pages' typefaces. They are compressed once, since everybody in a crowd asks for them. */
export function fonts(req, res) {
  res.type('css').set('Cache-Control', 'public, max-age=2592000').vary('Accept-Encoding')
  if (req.acceptsEncodings('gzip')) res.set('Content-Encoding', 'gzip').send(fontFiles().zipped)
  else res.send(fontFiles().plain)
}

/** Answers an unknown or unreadable link with a page, where the API would give JSON. */
export function explainUnknownLink(error, req, res, next) {
  if (error.status !== 404 && !(error instanceof URIError)) return next(error)
  sendPage(req, res.status(404), unknownLinkPage())
}
