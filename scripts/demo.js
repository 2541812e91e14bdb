// Starts the server on throw-away data, with one event of each format and tickets to scan.
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { readSettings } from '../backend/src/config/settings.js'
import { startServer } from '../backend/src/start.js'
import { createApi } from '../mobile/src/services/api.js'
import { fullName } from '../shared/src/text.js'
import { addDemoEvents } from './lib/demoEvents.js'

const email = 'demo@example.com'
const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'organizer-demo-'))
process.on('exit', () => fs.rmSync(dataDir, { recursive: true, force: true }))

// The demo's own sign-in takes the first code. Later ones are the user's, and go to the terminal.
let ownCode
const print = (line) => (ownCode ? console.log(line) : (ownCode = line.split(' ').at(-1)))
const { app, port, stop } = await startServer(readSettings({ PORT: process.env.PORT, DATA_DIR: dataDir }), { print })
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop().then(() => process.exit()))

const apiFor = (token) => createApi({ serverUrl: `http://127.0.0.1:${port}`, token, defaults: { proxy: false } })
await apiFor().post('/auth/code', { email })
const api = apiFor((await apiFor().post('/auth/verify', { email, code: ownCode })).token)
await api.patch('/me', { displayName: 'Demo' })
const { hall, webinar } = await addDemoEvents(api.post)

const lines = ({ waiting }) =>
  waiting.slice(0, 3).map((ticket) => `  ${ticket.code}  ${ticket.link}  ${fullName(ticket)}`)
console.log(`Open ${app.locals.settings.publicUrl}/app/ and sign in as ${email}. The code is printed here.

${hall.event.name} is in person. Type a code into Check-in, or open a link and show its QR code to the scanner:
${lines(hall).join('\n')}

${webinar.event.name} is online. Open a link and press Join (the meeting's address is made up):
${lines(webinar).join('\n')}

Everything is thrown away when you stop this with Ctrl+C.`)
