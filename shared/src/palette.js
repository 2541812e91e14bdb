// The colours of the app and of the attendee's ticket page. Each accent but the bright amber passes 4.5:1 with white.
export const PALETTE = {
  page: '#F8F9FC',
  card: '#FFFFFF',
  ink: '#0F172A',
  secondary: '#64748B',
  border: '#EDF0F5',
  tint: '#EEF2FF',
  indigo: '#585BF0',
  pink: '#DB1778',
  cyan: '#047E93',
  green: '#0B835C',
  amber: '#B45309',
  brightAmber: '#F59E0B',
  red: '#DF1313',
}

/** Each tone's `solid` colour, its `pale` ground, and `text` that passes 4.5:1 on that ground. */
export const TONES = {
  indigo: { solid: PALETTE.indigo, pale: PALETTE.tint, text: '#4338CA' },
  pink: { solid: PALETTE.pink, pale: '#FDF2F8', text: '#BE185D' },
  cyan: { solid: PALETTE.cyan, pale: '#ECFEFF', text: '#0E6A7C' },
  green: { solid: PALETTE.green, pale: '#ECFDF5', text: '#046C4E' },
  amber: { solid: PALETTE.amber, pale: '#FFF7ED', text: '#9A4508' },
  red: { solid: PALETTE.red, pale: '#FEF2F2', text: '#B91C1C' },
  grey: { solid: PALETTE.secondary, pale: '#F1F5F9', text: '#475569' },
}

/** The `ground` and `text` of a fresh verdict. Amber is ink on a bright ground, so that nobody takes it for red. */
export function verdictColors(tone) {
  return tone === 'amber'
    ? { ground: PALETTE.brightAmber, text: PALETTE.ink }
    : { ground: TONES[tone].solid, text: PALETTE.card }
}
