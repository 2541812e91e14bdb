// Starts the server on this computer's LAN address, beside Expo's dev server, so that a phone can open the app.
import { spawn } from 'node:child_process'
import { findLanAddress } from '../backend/src/config/lan.js'
import { ROOT, runExpo } from './lib/run.js'

function findHost() {
  try {
    return process.env.LAN_ADDRESS ?? findLanAddress()
  } catch (error) {
    // The server's LAN setting would also turn on a self-made certificate, which Expo Go refuses.
    console.error(error.message.replaceAll('LAN', 'LAN_ADDRESS'))
    process.exit(1)
  }
}

const host = findHost()
const port = process.env.PORT ?? '8080'
const url = `http://${host}:${port}`
const server = spawn(process.execPath, ['backend/src/server.js'], {
  cwd: ROOT,
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { PUBLIC_URL: url, ...process.env, HOST: host, PORT: port },
})
process.on('exit', () => server.kill())

console.log(`The app will use the server at ${url}. If the phone cannot reach that address, set LAN_ADDRESS.`)
console.log('For an iPhone, run "npx expo login" first, and sign in to Expo Go with the same account.')
// Offline, Expo's command forgets who is signed in, and Expo Go on an iPhone then refuses the app.
runExpo(['start', '--go'], {
  EXPO_OFFLINE: process.env.EXPO_OFFLINE,
  EXPO_PUBLIC_SERVER_URL: url,
  REACT_NATIVE_PACKAGER_HOSTNAME: host,
})
process.exit()
