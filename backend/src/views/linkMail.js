// The mail that gives one address its tickets' personal links, as text and as HTML, with the calendar file.
import { formatOf } from '../../../shared/src/formats.js'
import { mailWords } from '../../../shared/src/mailings.js'
import { PALETTE, TONES } from '../../../shared/src/palette.js'
import { fullName } from '../../../shared/src/text.js'
import { formatSpan } from '../../../shared/src/times.js'
import { calendarFile } from './calendarFile.js'
import { zoneCaption } from './eventClock.js'
import { html } from './html.js'

// Mail programs drop style sheets and many ignore gradients, so styles are inline and each has a plain colour.
const FONT = "font-family:Outfit,'Segoe UI',Helvetica,Arial,sans-serif"
const QUIET = `margin:0;font-size:14px;color:${PALETTE.secondary}`
const STRONG = 'margin:0;font-size:17px;font-weight:600'
const fill = ([from, to]) =>
  `background-color:${from};background-image:linear-gradient(135deg,${from},${to});color:${PALETTE.card}`

function asText({ name, lead, when, zone, where, note, caution }, tickets) {
  const links = tickets.map((ticket) => `${fullName(ticket)} (${ticket.typeName})\n${ticket.link}`)
  const paragraphs = [`${name}\nWhen: ${when}, ${zone}\nWhere: ${where}`, note, lead, ...links, caution]
  return `${paragraphs.filter(Boolean).join('\n\n')}\n`
}

function noteBlock(note) {
  const style = `margin:16px 0 0;padding:14px 16px;border-radius:14px;background:${TONES.indigo.pale}`
  const lines = note.split('\n').map((line, index) => html`${index > 0 && html`<br />`}${line}`)
  return html`<p dir="auto" style="${style}">${lines}</p>`
}

function ticketBlock(ticket, action, gradient) {
  const button = `display:block;padding:14px;border-radius:28px;text-align:center;font-weight:600;text-decoration:none`
  return html`<div style="margin-top:20px;padding-top:20px;border-top:2px dashed ${PALETTE.border}">
    <p dir="auto" style="${STRONG}">${fullName(ticket)}</p>
    <p dir="auto" style="${QUIET};padding-bottom:12px">${ticket.typeName}</p>
    <a href="${ticket.link}" style="${button};${fill(gradient)}">${action}</a>
  </div>`
}

function asHtml({ name, lead, when, zone, where, note, action, caution }, tickets, { gradient }) {
  const sheet = `max-width:480px;margin:0 auto;border-radius:20px;overflow:hidden;background:${PALETTE.card}`
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
      </head>
      <body style="margin:0;padding:16px;background:${PALETTE.page}">
        <div style="${sheet};${FONT};font-size:16px;line-height:1.5;color:${PALETTE.ink};overflow-wrap:anywhere">
          <h1 dir="auto" style="margin:0;padding:32px 24px;font-size:26px;line-height:1.2;${fill(gradient)}">
            ${name}
          </h1>
          <div style="padding:24px">
            <p style="${STRONG}">${when}</p>
            <p style="${QUIET};padding-bottom:12px">${zone}</p>
            <p dir="auto" style="${STRONG}">${where}</p>
            ${note && noteBlock(note)}
            <p style="margin:16px 0 0">${lead}</p>
            ${tickets.map((ticket) => ticketBlock(ticket, action, gradient))}
            ${caution && html`<p style="${QUIET};padding-top:20px">${caution}</p>`}
          </div>
        </div>
      </body>
    </html>`.toString()
}

function calendarAttachment({ event, tickets: [ticket], entryId, now }) {
  return { filename: 'event.ics', content: calendarFile({ event, ticket, link: ticket.link, now }, entryId) }
}

/** `{ subject, text, html, attachments }` for tickets that each have a `typeName` and a `link`. */
export function linkMail({ event, mailing, tickets, entryId, now }) {
  const wording = {
    ...mailWords(mailing, event, now, tickets.length),
    name: event.name,
    when: formatSpan(event, event.timeZone),
    zone: zoneCaption(event.timeZone, [event.startAt, event.endAt]),
    where: formatOf(event).place(event),
    note: mailing.note,
  }
  return {
    subject: wording.subject,
    text: asText(wording, tickets),
    html: asHtml(wording, tickets, formatOf(event)),
    attachments: wording.leads ? [calendarAttachment({ event, tickets, entryId, now })] : [],
  }
}
