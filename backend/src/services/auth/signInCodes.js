// One-time sign-in codes: issuing, checking and the limits on both.
import { createHmac, randomInt } from 'node:crypto'
import { SIGN_IN_CODE_LENGTH } from '../../../../shared/src/schemas/accounts.js'
import { DAY, HOUR, MINUTE } from '../../../../shared/src/times.js'
import { tooOften } from '../../utils/apiError.js'

export const CODE_MINUTES = 10
const TRIES_PER_CODE = 5
const TRIES_PER_HOUR = 10
const REQUESTS_PER_HOUR = 10

const hashCode = (key, email, code) => createHmac('sha256', key).update(`code ${email} ${code}`).digest('hex')

async function lockAddress(trx, email, now) {
  const row = await trx('signInCodes').where({ email }).forUpdate().first()
  return row && now - row.hourStart >= HOUR ? { ...row, hourStart: now, hourTries: 0, hourRequests: 0 } : row
}

/** A new code for the address, which replaces its last. */
export async function issueCode({ db, now, signingKey }, email) {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0')
  await db('signInCodes')
    .where('hourStart', '<', now() - DAY)
    .delete()
  await db.transaction(async (trx) => {
    await trx('signInCodes').insert({ email, hourStart: now() }).onConflict('email').merge(['email'])
    const row = await lockAddress(trx, email, now())
    if (row.hourRequests >= REQUESTS_PER_HOUR) throw tooOften('Too many codes for this address. Try again in an hour.')
    const fresh = { codeHash: hashCode(signingKey, email, code), expiresAt: now() + CODE_MINUTES * MINUTE, tries: 0 }
    await trx('signInCodes')
      .where({ email })
      .update({ ...row, ...fresh, hourRequests: row.hourRequests + 1 })
  })
  return code
}

/** Uses the code up. Gives null when it was right, else `wrong_code`, `code_expired` or `refused`. */
export function redeemCode({ db, now, signingKey }, email, code) {
  return db.transaction(async (trx) => {
    const row = await lockAddress(trx, email, now())
    if (!row?.codeHash) return 'wrong_code'
    if (row.tries >= TRIES_PER_CODE || row.hourTries >= TRIES_PER_HOUR) return 'refused'
    if (now() >= row.expiresAt) return 'code_expired'
    const right = row.codeHash === hashCode(signingKey, email, code)
    const next = right ? { codeHash: null, hourRequests: 0 } : { tries: row.tries + 1, hourTries: row.hourTries + 1 }
    await trx('signInCodes')
      .where({ email })
      .update({ ...row, ...next })
    return right ? null : 'wrong_code'
  })
}
