// A local SMTP server that keeps what it is sent.
import { once } from 'node:events'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

/** Starts the server. `refuses(address)` rejects recipients, and `beforeAccept(mail)` may hold a mail back. */
export async function startSmtp({ refuses = () => false, beforeAccept = () => {} } = {}) {
  const mails = []
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) => done(refuses(address) ? new Error('No such mailbox') : null),
    async onData(stream, { envelope }, done) {
      const { subject, text, html, headers } = await simpleParser(stream)
      const mail = { to: envelope.rcptTo.map(({ address }) => address).join(), subject, text, html, headers }
      await beforeAccept(mail)
      mails.push(mail)
      done()
    },
  })
  // A client that drops its connection is no failure of this server.
  server.on('error', () => {})
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    mails,
    stop: () => new Promise((resolve) => server.close(resolve)),
  }
}
