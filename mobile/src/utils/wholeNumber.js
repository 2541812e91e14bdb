// Reads a whole number from a text field.

// Thousands are set apart by one mark throughout, as in `1,000`, `1.000`, `1 000` or India's `1,00,000`.
const WHOLE = /^-?(\d+|[1-9]\d{0,2}([,.'’\s])(\d{3}\2)*\d{3}|[1-9]\d?,(\d\d,)+\d{3})$/

/** The number, null for blank text, or NaN for anything else, which a schema then refuses in its own words. */
export function wholeNumber(typed) {
  const text = typed.trim()
  if (text === '') return null
  return WHOLE.test(text) ? Number(text.replace(/[^\d-]/g, '')) : NaN
}
