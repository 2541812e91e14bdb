// An instant or a span on the ticket page: in the event's zone, with a place for the viewer's own time.
import { formatOf } from '../../../shared/src/formats.js'
import { formatDateTime, formatSpan, toIso } from '../../../shared/src/times.js'
import { zoneCaption } from './eventClock.js'
import { html } from './html.js'

/** The block for one instant, or for a start and an end. The format decides which zone leads. */
export function timeBlock(event, ...instants) {
  const { timeZone } = event
  const [startAt, endAt] = instants
  const text = endAt ? formatSpan({ startAt, endAt }, timeZone) : formatDateTime(startAt, timeZone)
  return html`<div class="times ${formatOf(event).timesIn}">
    <div class="own" hidden data-zone="${timeZone}" data-instants="${instants.map(toIso).join(' ')}">
      <p class="lead"></p>
      <p class="quiet">Your time</p>
    </div>
    <div>
      <p class="lead">${text}</p>
      <p class="quiet">${zoneCaption(timeZone, instants)}</p>
    </div>
  </div>`
}
