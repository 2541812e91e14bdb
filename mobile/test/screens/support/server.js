// The screen tests' server, and beside it an inbox that gives an address's last sign-in code.
import { once } from 'node:events'
import http from 'node:http'
import { startTestServer } from '../../../../backend/test/support/server.js'

const server = await startTestServer()
const inbox = http.createServer((req, res) => res.end(server.codeFor(decodeURIComponent(req.url.slice(1)))))
await once(inbox.listen(0, '127.0.0.1'), 'listening')

process.send({ TEST_SERVER_URL: server.url, TEST_INBOX_URL: `http://127.0.0.1:${inbox.address().port}` })
process.on('disconnect', () => server.stop().then(() => process.exit()))
