// A stand-in meeting provider on another origin: https on loopback, with a page that names its room.
import { once } from 'node:events'
import https from 'node:https'
import selfsigned from 'selfsigned'

/** Starts it for the test `t`. Gives its `origin`, and the `referrers` that it was sent. */
export async function startMeetings(t) {
  const { private: key, cert } = await selfsigned.generate()
  const referrers = []
  const server = https.createServer({ key, cert }, (req, res) => {
    if (req.url !== '/favicon.ico' && req.headers.referer) referrers.push(req.headers.referer)
    res.setHeader('Content-Type', 'text/html').end(`<h1>Meeting ${req.url.replace(/\W/g, '')}</h1>`)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  t.after(() => server.close().closeAllConnections())
  return { origin: `https://127.0.0.1:${server.address().port}`, referrers }
}
