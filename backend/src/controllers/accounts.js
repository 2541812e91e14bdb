// Sign-in, sign-out and the user's profile.
import { v7 as newId } from 'uuid'
import { codeRequestSchema, profileSchema, verifySchema } from '../../../shared/src/schemas/accounts.js'
import { toIso } from '../../../shared/src/times.js'
import { resendTicketsCheckedInBy } from '../services/account/memberNames.js'
import { openSession } from '../services/auth/sessions.js'
import { CODE_MINUTES, issueCode, redeemCode } from '../services/auth/signInCodes.js'
import { ApiError, invalidField, validate } from '../utils/apiError.js'

const REFUSALS = {
  wrong_code: 'That code is wrong. Check it and try again.',
  code_expired: 'That code has expired. Ask for a new one.',
  refused: 'Too many wrong codes. Ask for a new one, or try again in an hour.',
}

const presentUser = (user) => ({ ...user, createdAt: toIso(user.createdAt) })

async function mailCode({ mailer, log }, to, code) {
  try {
    await mailer.send({
      to,
      subject: 'Your sign-in code for Event Organizer Check',
      text: `Your sign-in code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this mail.\n`,
    })
  } catch (err) {
    if (err.command === 'RCPT TO' && err.responseCode >= 500)
      throw invalidField('email', 'The mail server refused this address')
    log.error({ err }, 'A sign-in code could not be mailed')
    throw new ApiError(503, 'mail_failed', 'The code could not be mailed. Try again, or tell whoever runs the server.')
  }
}

/** Sends a code by mail or, without an SMTP server, to the terminal. */
export async function requestCode(req, res) {
  const parts = req.app.locals
  const { email } = validate(codeRequestSchema, req.body)
  const code = await issueCode(parts, email)
  if (parts.mailer) await mailCode(parts, email, code)
  else parts.print(`Sign-in code for ${email}: ${code}`)
  res.json({ delivery: parts.mailer ? 'email' : 'console' })
}

/** Trades a code for a session, making the account at first sign-in. */
export async function verifyCode(req, res) {
  const parts = req.app.locals
  const { email, code } = validate(verifySchema, req.body)
  const refusal = await redeemCode(parts, email, code)
  if (refusal) throw new ApiError(401, refusal, REFUSALS[refusal])
  const displayName = email.split('@')[0]
  await parts
    .db('users')
    .insert({ id: newId(), email, displayName, createdAt: parts.now() })
    .onConflict('email')
    .ignore()
  const user = await parts.db('users').where({ email }).first()
  res.json({ token: await openSession(parts, user.id), user: presentUser(user) })
}

/** Ends this session and its streams. */
export async function signOut(req, res) {
  await req.app.locals.db('sessions').where({ id: req.sessionId }).delete()
  res.sendStatus(204)
}

/** The signed-in user. */
export function showProfile(req, res) {
  res.json(presentUser(req.user))
}

/** Changes the name that teammates see. */
export async function updateProfile(req, res) {
  const parts = req.app.locals
  const { displayName } = validate(profileSchema, req.body)
  if (displayName !== req.user.displayName) {
    await parts.db('users').where({ id: req.user.id }).update({ displayName })
    const eventIds = await parts.db('memberships').where({ userId: req.user.id }).pluck('eventId')
    await resendTicketsCheckedInBy(parts, req.user.id, eventIds)
  }
  res.json(presentUser({ ...req.user, displayName }))
}
