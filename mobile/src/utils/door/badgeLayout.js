// Where everything goes on a badge, in points. The preview and the printed page both draw this one layout.
import { sum, sumBy } from 'es-toolkit'
import { fullName } from '@organizer/shared/text.js'

export const LINE_HEIGHT = 1.25
// The QR standard asks for four clear modules around the 21 that one of our codes takes.
const QUIET_ZONE = 4 / 21
const SMALLEST_UNBROKEN = 9

// Widths in ems, on the generous side for a bold sans-serif, since the printer's font cannot be measured from here.
const WIDTHS = [
  [/\p{M}/u, 0],
  [/[ijl.,'’!|I]/, 0.32],
  [/[ frt()-]/, 0.42],
  [/[mwMW@%™æœÆŒжмфшщыюЖМФШЩЫЮ]/, 1],
  [/\p{Lu}|&/u, 0.8],
  [/[\u0020-\u06ff]/, 0.65],
]
const widthOf = (text) => sumBy([...text], (letter) => WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? 1.15)

function countLines(words, room) {
  let lines = 1
  let used = 0
  for (const word of words) {
    const joined = used + widthOf(' ') + word
    if (used > 0 && joined <= room) used = joined
    else {
      // A word that is wider than the line breaks, and each of its lines may fall a letter short.
      const extra = word > room ? Math.ceil(word / (room - 1)) - 1 : 0
      lines += (used > 0 ? 1 : 0) + extra
      used = extra > 0 ? room : word
    }
  }
  return lines
}

// The largest size at which the text fits its box, with no word broken while the size is still easy to read.
function fit(text, { width, height, largest }) {
  // Chinese and Japanese may break after any character.
  const words = text.split(/\s+|(?<=[\u3040-\u9fff])/).map(widthOf)
  const fits = (size) =>
    countLines(words, width / size) * size * LINE_HEIGHT <= height &&
    (size <= SMALLEST_UNBROKEN || Math.max(...words) <= width / size)
  let size = largest
  while (size > 1 && !fits(size)) size *= 0.96
  return size
}

function regions({ width, height }) {
  const margin = Math.min(width, height) * 0.07
  if (width > height) {
    const side = Math.min(height * 0.56, width * 0.27)
    const qr = { side, left: width - side - Math.max(margin, side * QUIET_ZONE), top: (height - side * 1.25) / 2 }
    return {
      qr,
      words: {
        left: margin,
        top: margin,
        width: qr.left - side * QUIET_ZONE - margin,
        height: height - 2 * margin,
        align: 'left',
      },
    }
  }
  const side = width * 0.42
  const qr = { side, left: (width - side) / 2, top: height - margin - side * 1.35 }
  return {
    qr,
    words: {
      left: margin,
      top: margin,
      width: width - 2 * margin,
      height: qr.top - side * QUIET_ZONE - margin,
      align: 'center',
    },
  }
}

/** The badge of a ticket: its page, the box of `words` with their `lines`, the `qr` code and its `caption`. */
export function layOutBadge(ticket, typeName, size) {
  const { qr, words } = regions(size)
  const gap = words.height * 0.03
  const parts = [
    { text: fullName(ticket), share: 5, scale: 0.135, bold: true },
    { text: ticket.company, share: 3, scale: 0.07, bold: false },
    { text: typeName, share: 1.6, scale: 0.058, bold: true },
  ].filter((part) => part.text)
  const heightPerShare = (words.height - gap * (parts.length - 1)) / sum(parts.map((part) => part.share))
  const lines = []
  for (const { text, share, scale, bold } of parts) {
    // However long the name is, it stays the largest line.
    const largest = Math.min(scale * Math.sqrt(size.width * size.height), (lines[0]?.fontSize ?? Infinity) * 0.85)
    lines.push({ text, bold, fontSize: fit(text, { width: words.width, height: share * heightPerShare, largest }) })
  }
  const caption = {
    left: qr.left - qr.side * QUIET_ZONE,
    top: qr.top + qr.side * (1 + QUIET_ZONE),
    width: qr.side * (1 + 2 * QUIET_ZONE),
    fontSize: qr.side * 0.115,
  }
  return { width: size.width, height: size.height, code: ticket.code, words: { ...words, gap }, lines, qr, caption }
}
