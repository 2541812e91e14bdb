// One-time sign-in codes. Anybody can ask for an address's code or guess at it, and neither may lock its owner out.
import { createHmac } from 'node:crypto'
import { SIGN_IN_CODE_LENGTH } from '../../../../shared/src/schemas/accounts.js'
import { DAY, HOUR, MINUTE } from '../../../../shared/src/times.js'
import { deleteByKey } from '../../db/bulk.js'
import { newToken } from '../../utils/secrets.js'

export const CODE_MINUTES = 10
const TRIES_PER_CODE = 5
const TRIES_PER_HOUR = 10
// Too long to guess, so wrong tries need not end it.
const LONG_CODE_LENGTH = 12
// The wait after an address's first, second and later mails in an hour. The last is half a code's life.
const MAIL_GAPS = [0, 0, 0, MINUTE / 2, MINUTE, 2 * MINUTE, 5 * MINUTE]

// Only the seed is stored, so the database alone gives no code away.
function codeOf(signingKey, { email, seed, length }) {
  const number = createHmac('sha256', signingKey).update(`code ${email} ${seed}`).digest().readBigUInt64BE()
  return String(number).padStart(length, '0').slice(-length)
}

const hasExpired = (row, now) => now >= row.sentAt + CODE_MINUTES * MINUTE
const isGuessedAt = (row) =>
  row.length < LONG_CODE_LENGTH && (row.tries >= TRIES_PER_CODE || row.hourTries >= TRIES_PER_HOUR)

async function lockAddress(trx, email, now) {
  const row = await trx('signInAttempts').where({ email }).forUpdate().first()
  return row && now - row.hourStart >= HOUR ? { ...row, hourStart: now, hourTries: 0, hourMails: 0 } : row
}

function withNewCode(row) {
  const length = row.hourTries < TRIES_PER_HOUR ? SIGN_IN_CODE_LENGTH : LONG_CODE_LENGTH
  return { ...row, seed: newToken(), length, usedBy: null, tries: 0 }
}

/**
 * Gives the address's `code`: the one that still works, or else a new one. With `waitMs` it was sent a moment ago,
 * and is not to be sent again yet.
 */
export async function issueCode({ db, now, signingKey }, email) {
  await deleteByKey(() => db('signInAttempts').where('hourStart', '<', now() - DAY), 'email')
  return db.transaction(async (trx) => {
    await trx('signInAttempts').insert({ email, hourStart: now() }).onConflict('email').merge(['email'])
    const last = await lockAddress(trx, email, now())
    const works = last.seed && !last.usedBy && !hasExpired(last, now()) && !isGuessedAt(last)
    const row = works ? last : withNewCode(last)
    const code = codeOf(signingKey, row)
    const waitMs = row.sentAt + (MAIL_GAPS[row.hourMails] ?? MAIL_GAPS.at(-1)) - now()
    if (works && waitMs > 0) return { code, waitMs }
    await trx('signInAttempts')
      .where({ email })
      .update({ ...row, sentAt: now(), hourMails: row.hourMails + 1 })
    return { code }
  })
}

/** Notes that the last mail did not go out, so that the next request does not wait for it. */
export function noteUnsent({ db }, email) {
  return db('signInAttempts').where({ email }).update({ hourMails: 0 })
}

/**
 * Uses the code up. Gives null when it was right, else `wrong_code`, `code_expired`, `code_used` or `refused`. The
 * request that used it may be repeated with the same `createKey`, in case its reply was lost.
 */
export function redeemCode({ db, now, signingKey }, { email, code }, createKey = newToken()) {
  return db.transaction(async (trx) => {
    const row = await lockAddress(trx, email, now())
    const save = (fields) =>
      trx('signInAttempts')
        .where({ email })
        .update({ ...row, ...fields })
    if (!row?.seed) return 'wrong_code'
    if (isGuessedAt(row)) return 'refused'
    if (hasExpired(row, now())) return 'code_expired'
    if (code !== codeOf(signingKey, row)) {
      await save({ tries: row.tries + 1, hourTries: row.hourTries + 1 })
      return 'wrong_code'
    }
    if (row.usedBy && row.usedBy !== createKey) return 'code_used'
    await save({ usedBy: createKey, hourMails: 0 })
    return null
  })
}
