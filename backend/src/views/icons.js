// The ticket page's icons, drawn inline on the 24 px grid of the app's Feather icons.
import { html, trusted } from './html.js'

const RING = '<circle cx="12" cy="12" r="10"/>'
const SHAPES = {
  'map-pin': '<path d="M12 22c-5-4-8-8-8-12a8 8 0 0 1 16 0c0 4-3 8-8 12z"/><circle cx="12" cy="10" r="3"/>',
  video: '<rect x="2" y="5" width="14" height="14" rx="2"/><path d="m16 12 6-5v10z"/>',
  calendar: '<rect x="3" y="4" width="18" height="18" rx="2"/><path d="M8 2v4m8-4v4M3 10h18"/>',
  clock: `${RING}<path d="M12 7v5l3 2"/>`,
  check: '<path d="m4 12 5 5L20 6"/>',
  cross: `${RING}<path d="m9 9 6 6m0-6-6 6"/>`,
  flag: '<path d="M5 22V3h14l-3 5 3 5H5"/>',
  alert: `${RING}<path d="M12 7v6m0 4h.01"/>`,
}

/** A decorative icon in the colour of the text around it. */
export function icon(name) {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">${trusted(SHAPES[name])}</svg>`
}
