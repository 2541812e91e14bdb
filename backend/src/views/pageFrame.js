// What every attendee page shares: its head, its inline style and script, its fonts and its headers.
import { createHash } from 'node:crypto'
import fs from 'node:fs'
import { createRequire } from 'node:module'
import { memoize } from 'es-toolkit'
import { FORMATS } from '../../../shared/src/formats.js'
import { PALETTE, TONES } from '../../../shared/src/palette.js'
import { html, trusted } from './html.js'

const { resolve } = createRequire(import.meta.url)
// Browsers hash inline code without the carriage returns that a checkout on Windows may add.
const readBeside = (name) => fs.readFileSync(new URL(name, import.meta.url), 'utf8').replaceAll('\r', '')
const LAYOUT = readBeside('page.css') + readBeside('ticket.css')
const SCRIPT = readBeside('viewerTime.browser.js')

/** The fonts that the server hands out, each with its `path` here and its `file` on disk. */
export const FONTS = [
  ['Outfit', 600, 'outfit/600SemiBold/Outfit_600SemiBold.ttf'],
  ['Outfit', 700, 'outfit/700Bold/Outfit_700Bold.ttf'],
  ['Plus Jakarta Sans', 400, 'plus-jakarta-sans/400Regular/PlusJakartaSans_400Regular.ttf'],
].map(([family, weight, name]) => ({
  family,
  weight,
  path: `/t/fonts/${name.split('/').pop()}`,
  file: resolve(`@expo-google-fonts/${name}`),
}))

function variables(selector, values) {
  const declarations = Object.entries(values).map(([name, value]) => `--${name}:${value}`)
  return `${selector}{${declarations.join(';')}}`
}

function styleFor(base) {
  return [
    ...FONTS.map(
      ({ family, weight, path }) =>
        `@font-face{font-family:"${family}";font-weight:${weight};font-display:swap;src:url("${base}${path}")}`,
    ),
    variables(':root', { ...PALETTE, ...TONES.indigo, from: PALETTE.indigo, to: PALETTE.pink }),
    ...Object.entries(TONES).map(([name, tone]) => variables(`.${name}`, tone)),
    ...Object.entries(FORMATS).map(([name, { gradient }]) =>
      variables(`.${name}`, { from: gradient[0], to: gradient[1] }),
    ),
    LAYOUT,
  ].join('\n')
}

const hashSource = (text) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`

// There is no form-action. Browsers apply it to every redirect after Join, and a meeting's provider may
// lead on to any host or to its app's own scheme.
const policyFor = (style) =>
  `default-src 'none'; style-src ${hashSource(style)}; script-src ${hashSource(SCRIPT)}; font-src 'self'; ` +
  `img-src data:; base-uri 'none'; frame-ancestors 'none'`

/** For a server at `publicUrl`: the path prefix `base`, the `headers` of its pages, and `wrap(page)`. */
export const pageFrame = memoize((publicUrl) => {
  const base = new URL(publicUrl).pathname.replace(/\/$/, '')
  const style = styleFor(base)
  const headers = {
    'Content-Security-Policy': policyFor(style),
    'Cache-Control': 'no-store',
    'Referrer-Policy': 'no-referrer',
    'X-Robots-Tag': 'noindex, nofollow',
  }

  const wrap = ({ title, className, refresh, body }) =>
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="robots" content="noindex, nofollow" />
          <meta name="referrer" content="no-referrer" />
          <meta name="theme-color" content="${PALETTE.indigo}" />
          ${refresh && html`<meta http-equiv="refresh" content="${refresh.seconds}; url=${refresh.path}" />`}
          <title>${title}</title>
          <link rel="icon" href="data:," />
          ${trusted(`<style>${style}</style>`)}
        </head>
        <body class="${className}">
          ${body} ${trusted(`<script type="module">${SCRIPT}</script>`)}
        </body>
      </html>`.toString()

  return { base, headers, wrap }
})
