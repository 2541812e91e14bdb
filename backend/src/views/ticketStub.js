// The part of the ticket page that says what to do now: show a QR code, wait, join, or nothing.
import QRCode from 'qrcode'
import { joinOpensAt } from '../../../shared/src/formats.js'
import { html, trusted } from './html.js'
import { icon } from './icons.js'
import { timeBlock } from './timeBlock.js'

/** An icon in a tone, a heading, and what follows them. */
export function statusStub(tone, iconName, heading, ...rest) {
  return html`<div class="stub">
    <span class="disc ${tone}">${icon(iconName)}</span>
    <h2>${heading}</h2>
    ${rest}
  </div>`
}

/** A line of secondary text. */
export const hint = (text) => html`<p class="quiet">${text}</p>`

function joinForm({ ticket, path }) {
  return html`<form method="post" action="${path}/join">
    <button class="button">${icon('video')}${ticket.checkedInAt === null ? 'Join' : 'Join again'}</button>
  </form>`
}

async function qrStub({ ticket }) {
  const svg = await QRCode.toString(ticket.code, { type: 'svg', errorCorrectionLevel: 'Q' })
  return html`<div class="stub">
    <div class="qr" role="img" aria-label="QR code of your ticket">${trusted(svg)}</div>
    <p class="figure" translate="no">${ticket.code}</p>
    ${hint('Show this code at the door.')}
  </div>`
}

const STUBS = {
  none: qrStub,
  too_early: ({ event }) =>
    statusStub(
      'indigo',
      'clock',
      'Joining opens',
      timeBlock(event, joinOpensAt(event)),
      hint('You are early. The Join button will appear here by itself.'),
    ),
  no_url: () =>
    statusStub(
      'amber',
      'clock',
      'The meeting link is not set yet',
      hint('Keep this page open. The Join button appears as soon as the organizer adds it.'),
    ),
  open: (view) =>
    statusStub(
      'green',
      'video',
      'Joining is open',
      joinForm(view),
      hint(
        view.ticket.checkedInAt === null
          ? 'This opens the meeting and marks you as joined.'
          : 'You have joined. Come back as often as you need.',
      ),
    ),
  overrun: (view) =>
    statusStub(
      'amber',
      'clock',
      'The scheduled time is over',
      joinForm(view),
      hint('You can still join if the meeting is running late.'),
    ),
  over: () =>
    statusStub('grey', 'clock', 'The scheduled time is over', hint('The organizer has not added a meeting link.')),
  ended: () => statusStub('grey', 'flag', 'This event has ended', hint('This ticket can no longer be used.')),
  cancelled: () =>
    statusStub(
      'red',
      'cross',
      'Ticket cancelled',
      hint('This ticket is no longer valid. If that is a mistake, ask the organizer.'),
    ),
}

/** The stub for the view's `state`. */
export async function ticketStub(view) {
  return STUBS[view.state](view)
}
