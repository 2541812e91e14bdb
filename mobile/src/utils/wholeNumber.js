// Reads a whole number from a text field.

/** The number, null for blank text, or NaN for anything else, which a schema then refuses in its own words. */
export function wholeNumber(typed) {
  const text = typed.trim()
  if (text === '') return null
  return /^-?\d+$/.test(text) ? Number(text) : NaN
}
