// Starts the server on this computer's LAN address, beside Expo's dev server, so that a phone can open the app.
import { spawn } from 'node:child_process'
import os from 'node:os'
import { ROOT, runExpo } from './lib/run.js'

const lan = Object.values(os.networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)
const host = process.env.LAN_ADDRESS ?? lan?.address
if (!host) {
  console.error('This computer is on no network. Join the Wi-Fi that the phone is on.')
  process.exit(1)
}

const port = process.env.PORT ?? '8080'
const url = `http://${host}:${port}`
const server = spawn(process.execPath, ['backend/src/server.js'], {
  cwd: ROOT,
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { PUBLIC_URL: url, ...process.env, HOST: host, PORT: port },
})
process.on('exit', () => server.kill())

console.log(`The app will use the server at ${url}. If the phone cannot reach that address, set LAN_ADDRESS.`)
runExpo(['start', '--go'], { EXPO_PUBLIC_SERVER_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: host })
process.exit()
