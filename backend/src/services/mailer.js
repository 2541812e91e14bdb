// Sends mail through the SMTP server of the settings.
import nodemailer from 'nodemailer'

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 }

/** A mailer with `send({ to, subject, text, html })` and `close()`, or null when no SMTP server is set. */
export function createMailer({ smtpUrl, mailFrom }, transportOptions = {}) {
  if (!smtpUrl) return null
  const url = new URL(smtpUrl)
  // Nodemailer ignores other options beside a URL, but reads them from its query.
  for (const [name, value] of Object.entries({ ...TIMEOUTS, ...transportOptions })) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, value)
  }
  const transport = nodemailer.createTransport(url.href, { from: mailFrom })
  return {
    send: ({ to, ...message }) => transport.sendMail({ ...message, to: { address: to } }),
    close: () => transport.close(),
  }
}
