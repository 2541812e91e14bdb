// The attendee's ticket page, and the page for an unknown link. Neither holds the meeting's URL.
import { capitalize, pick } from 'es-toolkit'
import { formatOf, joinOpensAt } from '../../../shared/src/formats.js'
import { fullName } from '../../../shared/src/text.js'
import { formatTime, toIso, zoneLabel } from '../../../shared/src/times.js'
import { digest } from '../utils/secrets.js'
import { html } from './html.js'
import { icon } from './icons.js'
import { hint, statusStub, ticketStub } from './ticketStub.js'
import { timeBlock } from './timeBlock.js'

const LONG_NAME = 60
const FOLLOW_MS = 20_000
// The pages of a large event must not all ask at the moment when joining opens.
const SPREAD_MS_PER_TICKET = 2
const LONGEST_WAIT_SECONDS = 300
const URL_WAIT_SECONDS = 15
const SHOWN = {
  event: ['name', 'format', 'venue', 'startAt', 'endAt', 'timeZone', 'joinOpensMinutes'],
  ticket: ['firstName', 'lastName', 'typeName', 'code', 'checkedInAt'],
  announcement: ['title', 'body', 'topic', 'sessionName', 'sendAt'],
}
const TOPIC_TONES = { session: 'cyan', speaker: 'pink', general: 'indigo' }

/** Changes whenever the view's page does. An open page asks often, and this costs far less than drawing it. */
export function pageVersion({ event, ticket, state, announcements }) {
  const sent = announcements.map((row) => pick(row, SHOWN.announcement))
  return digest(JSON.stringify([pick(event, SHOWN.event), pick(ticket, SHOWN.ticket), state, sent])).slice(0, 12)
}

// What the page's script needs to keep it current. A page sent in reply to Join has another address than `path`.
function followOf(view) {
  const { event, state, now, path } = view
  const spread = Math.random() * Math.min(event.tally.valid * SPREAD_MS_PER_TICKET, FOLLOW_MS)
  const dueInMs = state === 'too_early' ? Math.ceil(joinOpensAt(event) - now + spread) : 0
  return { path, version: pageVersion(view), everyMs: FOLLOW_MS, dueInMs }
}

// Without the script, only a page that waits for Join reloads.
function refreshOf({ state, event, now, path }) {
  if (state === 'no_url') return { seconds: URL_WAIT_SECONDS, path }
  if (state !== 'too_early') return null
  return { seconds: Math.min(Math.ceil((joinOpensAt(event) - now) / 1000), LONGEST_WAIT_SECONDS), path }
}

function holder({ event, ticket, state }) {
  const present = ticket.checkedInAt !== null && state !== 'cancelled'
  return html`<div class="holder">
    <div>
      <p class="lead" dir="auto">${fullName(ticket)}</p>
      <p class="quiet"><bdi>${ticket.typeName}</bdi></p>
    </div>
    ${present && html`<span class="chip green">${icon('check')}${formatOf(event).words.present}</span>`}
  </div>`
}

function fact(iconName, label, content) {
  return html`<div class="fact">
    <span class="disc">${icon(iconName)}</span>
    <div>
      <h2 class="label">${label}</h2>
      ${content}
    </div>
  </div>`
}

function facts({ event, state, path }) {
  const format = formatOf(event)
  const upcoming = !['cancelled', 'ended', 'overrun', 'over'].includes(state)
  return html`<section class="card stack facts">
    ${fact('clock', 'When', timeBlock(event, event.startAt, event.endAt))}
    ${fact(format.icon, 'Where', html`<p class="lead" dir="auto">${format.place(event)}</p>`)}
    ${upcoming && html`<a class="button" href="${path}/calendar.ics">${icon('calendar')}Add to calendar</a>`}
  </section>`
}

function announcement({ title, body, topic, sessionName, sendAt }, event) {
  const { timeZone } = event
  const sent = `${formatTime(sendAt, timeZone, 'day')}, ${formatTime(sendAt, timeZone)} ${zoneLabel(timeZone)}`
  return html`<article class="card stack ${TOPIC_TONES[topic]}">
    <h3 dir="auto">${title}</h3>
    <p class="message" dir="auto">${body}</p>
    <p class="quiet">
      ${capitalize(topic)}${sessionName && html` · <bdi>${sessionName}</bdi>`} ·
      <time class="${formatOf(event).timesIn}" datetime="${toIso(sendAt)}">${sent}</time>
    </p>
  </article>`
}

function news({ event, announcements }) {
  if (announcements.length === 0) return null
  return html`<section class="stack news">
    <h2>Announcements</h2>
    ${announcements.map((sent) => announcement(sent, event))}
  </section>`
}

const NOTHING_TO_JOIN = html`<p class="card notice amber" role="alert">
  ${icon('alert')}This event takes place in person, so there is no meeting to join.
</p>`

const OUTDATED = html`<p class="card notice amber outdated" role="status" hidden>
  ${icon('alert')}No connection. This page catches up by itself.
</p>`

/** The page for `{ event, ticket, state, announcements, path, now, joinRefused }`, ready for `framePage`. */
export async function ticketPage(view) {
  const { event } = view
  const format = formatOf(event)
  const body = html`<header>
      <div class="column">
        <p class="chip">${icon(format.icon)}${format.label}</p>
        <h1 dir="auto" class="${event.name.length > LONG_NAME && 'long'}">${event.name}</h1>
      </div>
    </header>
    <main class="column stack">
      <div class="stack">
        ${view.joinRefused && view.state === 'none' && NOTHING_TO_JOIN}
        <section class="card">${holder(view)}${await ticketStub(view)}</section>
        ${OUTDATED}
      </div>
      <div class="stack">${facts(view)}${news(view)}</div>
      <footer class="quiet">This link is personal. Keep it to yourself.</footer>
    </main>`
  return {
    title: event.name,
    className: `wide ${event.format}`,
    refresh: refreshOf(view),
    follow: followOf(view),
    body,
  }
}

/** The page for a link that names no ticket. */
export function unknownLinkPage() {
  const advice =
    'It may have been replaced by a newer one, or cut short when it was copied. ' +
    'Open the link in your latest e-mail, or ask the organizer for a new one.'
  const body = html`<header>
      <div class="column"><h1>Ticket not found</h1></div>
    </header>
    <main class="column">
      <section class="card">${statusStub('amber', 'alert', 'This link does not work', hint(advice))}</section>
    </main>`
  return { title: 'Ticket not found', body }
}
