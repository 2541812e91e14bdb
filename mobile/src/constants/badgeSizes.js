// The badge and label sizes, in points of 1/72 inch.
const MM = 72 / 25.4

export const BADGE_SIZES = {
  '4x3in': { label: '4×3 in', width: 288, height: 216 },
  a6: { label: 'A6', width: 105 * MM, height: 148 * MM },
  '62x100mm': { label: '62×100 mm', width: 62 * MM, height: 100 * MM },
  '89x36mm': { label: '89×36 mm', width: 89 * MM, height: 36 * MM },
}
export const DEFAULT_BADGE_SIZE = '4x3in'
