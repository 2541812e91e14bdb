// Badges as pages for the printer: black on white, with nothing to load.
import escapeHtml from 'escape-html'
import QRCode from 'qrcode'
import { LINE_HEIGHT } from './badgeLayout.js'

// WebKit rescales a page to its width, and a badge of the full height then starts a second, blank label.
const FILLED_HEIGHT = 0.98

const pt = (points) => `${points.toFixed(2)}pt`
const at = ({ left, top }, width) => `position:absolute;left:${pt(left)};top:${pt(top)};width:${pt(width)}`

const line = ({ text, bold, fontSize }) =>
  `<div dir="auto" style="font-size:${pt(fontSize)};font-weight:${bold ? 700 : 400}">${escapeHtml(text)}</div>`

async function badge({ code, words, lines, qr, caption }) {
  const picture = await QRCode.toString(code, { type: 'svg', margin: 0 })
  return `<section>
<main style="${at(words, words.width)};height:${pt(words.height)};gap:${pt(words.gap)};text-align:${words.align}">${lines.map(line).join('')}</main>
<div style="${at(qr, qr.side)};height:${pt(qr.side)}">${picture}</div>
<footer style="${at(caption, caption.width)};font-size:${pt(caption.fontSize)}">${escapeHtml(code)}</footer>
</section>`
}

/** The HTML of one page for each of these layouts, which have one size. */
export async function badgePages(layouts) {
  const [{ width, height }] = layouts
  const badges = await Promise.all(layouts.map(badge))
  return `<!doctype html>
<html><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>Badge</title><style>
@page { size: ${pt(width)} ${pt(height)}; margin: 0 }
html { -webkit-text-size-adjust: none; background: #fff }
body { margin: 0; color: #000; font-family: Helvetica, Arial, sans-serif; line-height: ${LINE_HEIGHT} }
section { position: relative; width: ${pt(width - 1)}; height: ${pt(height * FILLED_HEIGHT)}; overflow: hidden }
section + section { break-before: page }
main { display: flex; flex-direction: column; justify-content: center; overflow-wrap: anywhere }
svg { display: block; width: 100%; height: 100% }
footer { text-align: center }
</style></head><body>${badges.join('')}</body></html>`
}
