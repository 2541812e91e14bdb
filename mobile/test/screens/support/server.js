// The screen tests' server, and beside it an inbox that gives an address's last sign-in code.
import { once } from 'node:events'
import http from 'node:http'
import { MAY_MAIL } from '../../../../backend/test/support/mailing.js'
import { startTestServer } from '../../../../backend/test/support/server.js'
import { startSmtp } from '../../../../backend/test/support/smtp.js'

const server = await startTestServer()
const inbox = http.createServer((req, res) => res.end(server.codeFor(decodeURIComponent(req.url.slice(1)))))
await once(inbox.listen(0, '127.0.0.1'), 'listening')

// A second server may mail links, and has one user signed in.
const mailing = await startTestServer({ smtp: await startSmtp(), env: MAY_MAIL })
const { token, user } = await mailing.signIn()

process.send({
  TEST_MAILING_SESSION: JSON.stringify({ serverUrl: mailing.url, token, user }),
  TEST_SERVER_URL: server.url,
  TEST_INBOX_URL: `http://127.0.0.1:${inbox.address().port}`,
})
process.on('disconnect', () => Promise.all([server.stop(), mailing.stop()]).then(() => process.exit()))
