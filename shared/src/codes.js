// Ticket codes: how they are made, and which stored codes a scanned or typed text may name.
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789'
const LENGTH = 12
const TEMP_PREFIX = 'TMP'
const OWN_CODE = new RegExp(`^[${ALPHABET}]{${LENGTH}}$`, 'i')

// The alphabet has 32 characters, so each byte picks one without bias.
const spell = (bytes) => String.fromCharCode(...bytes.map((byte) => ALPHABET.charCodeAt(byte % ALPHABET.length)))

/** A new ticket code. `randomBytes(count)` must be a secure source. */
export function newTicketCode(randomBytes) {
  const code = spell(randomBytes(LENGTH))
  return code.startsWith(TEMP_PREFIX) ? newTicketCode(randomBytes) : code
}

/** A new temporary code, which names a walk-in's ticket before the server has made it. */
export function newTempCode(randomBytes) {
  return TEMP_PREFIX + spell(randomBytes(LENGTH - TEMP_PREFIX.length))
}

/** The text as one of our codes, in capitals, or null when it does not have that shape. */
export function asOwnCode(text) {
  return OWN_CODE.test(text) ? text.toUpperCase() : null
}

/** Whether the text has the shape of a temporary code. */
export function isTempCode(text) {
  return asOwnCode(text)?.startsWith(TEMP_PREFIX) ?? false
}

/** Maps scanned texts to values: our codes match in any letter case, a shop's barcode exactly. */
export function createCodeIndex() {
  const own = new Map()
  const shop = new Map()
  return {
    add({ code, tempCode, altCode }, value) {
      if (code) own.set(code, value)
      if (tempCode) own.set(tempCode, value)
      if (altCode) shop.set(altCode, value)
    },
    remove({ code, tempCode, altCode }, value) {
      if (own.get(code) === value) own.delete(code)
      if (own.get(tempCode) === value) own.delete(tempCode)
      if (shop.get(altCode) === value) shop.delete(altCode)
    },
    /** The values that have a code which starts with this text. */
    startingWith(text) {
      const found = new Set()
      const collect = (codes, prefix) => codes.forEach((value, code) => code.startsWith(prefix) && found.add(value))
      collect(own, text.toUpperCase())
      collect(shop, text)
      return [...found]
    },
    find(scanned) {
      const text = scanned.trim()
      return own.get(asOwnCode(text)) ?? shop.get(text)
    },
  }
}
