// A badge's layout as a page for the printer: black on white, with nothing to load.
import escapeHtml from 'escape-html'
import QRCode from 'qrcode'
import { LINE_HEIGHT } from './badgeLayout.js'

const pt = (points) => `${points.toFixed(2)}pt`
const at = ({ left, top }, width) => `position:absolute;left:${pt(left)};top:${pt(top)};width:${pt(width)}`

/** The HTML of one page, exactly the badge's size. */
export async function badgePage({ width, height, code, words, lines, qr, caption }) {
  const picture = await QRCode.toString(code, { type: 'svg', margin: 0 })
  const line = ({ text, bold, fontSize }) =>
    `<div dir="auto" style="font-size:${pt(fontSize)};font-weight:${bold ? 700 : 400}">${escapeHtml(text)}</div>`
  // The body is a point short of the page, so that rounding cannot start a second one.
  return `<!doctype html>
<html><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>Badge</title><style>
@page { size: ${pt(width)} ${pt(height)}; margin: 0 }
html { -webkit-text-size-adjust: none; background: #fff }
body { position: relative; margin: 0; width: ${pt(width - 1)}; height: ${pt(height - 1)}; overflow: hidden; color: #000;
  font-family: Helvetica, Arial, sans-serif; line-height: ${LINE_HEIGHT} }
main { ${at(words, words.width)}; height: ${pt(words.height)}; display: flex; flex-direction: column; justify-content: center;
  gap: ${pt(words.gap)}; text-align: ${words.align}; overflow-wrap: anywhere }
svg { ${at(qr, qr.side)}; height: ${pt(qr.side)} }
footer { ${at(caption, caption.width)}; font-size: ${pt(caption.fontSize)}; text-align: center }
</style></head><body><main>${lines.map(line).join('')}</main>${picture}<footer>${escapeHtml(code)}</footer></body></html>`
}
