// Ticket codes: how they are made, and which stored codes a scanned or typed text may name.
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789'
export const OWN_CODE_LENGTH = 12
const TEMP_PREFIX = 'TMP'
const OWN_CODE = new RegExp(`^[${ALPHABET}]{${OWN_CODE_LENGTH}}$`, 'i')
const LINK = /^[a-z][a-z\d+.-]*:\/\/[^/?#]*([^?#]*)(.*)$/i
const SHORTEST_IN_LINK = 5

// The alphabet has 32 characters, so each byte picks one without bias.
const spell = (bytes) => String.fromCharCode(...bytes.map((byte) => ALPHABET.charCodeAt(byte % ALPHABET.length)))

/** A new ticket code. `randomBytes(count)` must be a secure source. */
export function newTicketCode(randomBytes) {
  const code = spell(randomBytes(OWN_CODE_LENGTH))
  return code.startsWith(TEMP_PREFIX) ? newTicketCode(randomBytes) : code
}

/** A new temporary code, which names a walk-in's ticket before the server has made it. */
export function newTempCode(randomBytes) {
  return TEMP_PREFIX + spell(randomBytes(OWN_CODE_LENGTH - TEMP_PREFIX.length))
}

/** The text as one of our codes, in capitals, or null when it does not have that shape. */
export function asOwnCode(text) {
  return OWN_CODE.test(text) ? text.toUpperCase() : null
}

/** Whether the text has the shape of a temporary code. */
export function isTempCode(text) {
  return asOwnCode(text)?.startsWith(TEMP_PREFIX) ?? false
}

function decoded(part) {
  try {
    return decodeURIComponent(part)
  } catch {
    return part
  }
}

/** The path segments and values of a link that are long enough to be a barcode. Any other text has none. */
export function codesInLink(text) {
  const [, path = '', rest = ''] = LINK.exec(text.trim()) ?? []
  const values = rest.split(/[?#&]/).flatMap((pair) => [pair.slice(pair.indexOf('=') + 1), ...pair.split('/')])
  return [...new Set([...path.split('/'), ...values].map(decoded))].filter((part) => part.length >= SHORTEST_IN_LINK)
}

/** Maps scanned texts to values: our codes match in any letter case, a shop's barcode exactly. */
export function createCodeIndex() {
  const own = new Map()
  const shop = new Map()
  return {
    add({ code, tempCode, extraCodes, altCode }, value) {
      if (code) own.set(code, value)
      if (tempCode) own.set(tempCode, value)
      if (extraCodes?.length) for (const extra of extraCodes) own.set(extra, value)
      if (altCode) shop.set(altCode, value)
    },
    remove({ code, tempCode, extraCodes, altCode }, value) {
      for (const gone of [code, tempCode].concat(extraCodes)) if (own.get(gone) === value) own.delete(gone)
      if (shop.get(altCode) === value) shop.delete(altCode)
    },
    find(scanned) {
      const text = scanned.trim()
      return own.get(asOwnCode(text)) ?? shop.get(text)
    },
  }
}
