// Reads an SMTP server's refusal: whether it is about this one mail, or would meet every mail alike.

const SHUTTING_DOWN = 421
// Servers give these as replies to a recipient or a message too, with the codes of a bad address. Only words tell.
const FULL_MAILBOX = /\b[45]\.2\.[12]\b|mailbox (is )?(full|over|quota)|(user|recipient) (is )?over quota/i
const QUOTA = /\b5\.4\.5\b|quota|throttl|(sending|daily|hourly|rate|relay) limit|too many (messages|e?-?mails)/i
const SENDER = /\b5\.1\.[78]\b|sender|from address|not verified|unverified|send ?as|not allowed to send/i
const LOGIN = /authentication (is )?required|not authenticated|relay(ing)? (access )?(denied|not)/i
const ADDRESS = /\S+@\S+/g

function generalCause({ code, command, response = '', responseCode }) {
  const words = response.replace(ADDRESS, '')
  if (FULL_MAILBOX.test(words)) return null
  if (QUOTA.test(words)) return 'quota'
  if (code === 'EAUTH' || LOGIN.test(words)) return 'login'
  if (responseCode >= 500 && (command === 'MAIL FROM' || SENDER.test(words))) return 'sender'
  return ['RCPT TO', 'DATA'].includes(command) && responseCode !== SHUTTING_DOWN ? null : 'unreachable'
}

/** Gives `{ outcome, cause }` for Nodemailer's error. The outcome is `failed`, `deferred` or `outage`. */
export function readRefusal(error) {
  if (error.code === 'EENVELOPE' && error.command === 'API') return { outcome: 'failed', cause: 'address' }
  const cause = generalCause(error)
  if (cause) return { outcome: 'outage', cause }
  return {
    outcome: error.responseCode >= 500 ? 'failed' : 'deferred',
    cause: error.command === 'DATA' ? 'message' : 'address',
  }
}
