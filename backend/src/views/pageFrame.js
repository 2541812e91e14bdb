// What every attendee page shares: its head, its inline style and script, its fonts and its headers.
import { createHash } from 'node:crypto'
import fs from 'node:fs'
import { FORMATS } from '../../../shared/src/formats.js'
import { PALETTE, TONES } from '../../../shared/src/palette.js'
import { html, trusted } from './html.js'
import { FONTS_PATH } from './pageFonts.js'

// Browsers hash inline code without the carriage returns that a checkout on Windows may add.
const readBeside = (name) => fs.readFileSync(new URL(name, import.meta.url), 'utf8').replaceAll('\r', '')
const SCRIPT = readBeside('page.browser.js')

function variables(selector, values) {
  const declarations = Object.entries(values).map(([name, value]) => `--${name}:${value}`)
  return `${selector}{${declarations.join(';')}}`
}

const STYLE = [
  variables(':root', { ...PALETTE, ...TONES.indigo, from: PALETTE.indigo, to: PALETTE.pink }),
  ...Object.entries(TONES).map(([name, tone]) => variables(`.${name}`, tone)),
  ...Object.entries(FORMATS).map(([name, { gradient }]) =>
    variables(`.${name}`, { from: gradient[0], to: gradient[1] }),
  ),
  readBeside('page.css'),
  readBeside('ticket.css'),
].join('\n')

const hashSource = (text) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`

// There is no form-action. Browsers apply it to every redirect after Join, and a meeting's provider may
// lead on to any host or to its app's own scheme.
const POLICY =
  `default-src 'none'; style-src 'self' ${hashSource(STYLE)}; script-src ${hashSource(SCRIPT)}; font-src data:; ` +
  `connect-src 'self'; img-src data:; base-uri 'none'; frame-ancestors 'none'`

/** The headers of every reply under a personal link. */
export const PAGE_HEADERS = {
  'Content-Security-Policy': POLICY,
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex, nofollow',
}

/** The whole document of a page, on a server at `publicUrl`. */
export function framePage(publicUrl, { title, className, refresh, follow = {}, body }) {
  const base = new URL(publicUrl).pathname.replace(/\/$/, '')
  return html`<!doctype html>
    <html lang="en" data-fonts="${base + FONTS_PATH}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="referrer" content="no-referrer" />
        <meta name="theme-color" content="${PALETTE.indigo}" />
        ${refresh && html`<noscript><meta http-equiv="refresh" content="${refresh.seconds}; url=${refresh.path}" /></noscript>`}
        <title>${title}</title>
        <link rel="icon" href="data:," />
        ${trusted(`<style>${STYLE}</style>`)}
      </head>
      <body
        class="${className}"
        data-path="${follow.path}"
        data-version="${follow.version}"
        data-every="${follow.everyMs}"
        data-due-in="${follow.dueInMs}"
      >
        ${body} ${trusted(`<script type="module">${SCRIPT}</script>`)}
      </body>
    </html>`.toString()
}
