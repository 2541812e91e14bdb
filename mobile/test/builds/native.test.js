// The phone builds, as far as they go without a native SDK: both bundles, and the generated native projects.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { test } from 'node:test'

const MOBILE = path.join(import.meta.dirname, '../..')
const PHONE = path.join(MOBILE, '../scripts/phone.js')
const EXPO = path.join(MOBILE, '../node_modules/expo/bin/cli')

function expo(cwd, ...args) {
  execFileSync(process.execPath, [EXPO, ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  })
}

function scratchFolder(t, parent) {
  fs.mkdirSync(parent, { recursive: true })
  const folder = fs.mkdtempSync(path.join(parent, 'native-'))
  t.after(() => fs.rmSync(folder, { recursive: true }))
  return folder
}

test('the iOS and Android bundles build, with the native modules and none of their web twins', (t) => {
  const output = scratchFolder(t, path.join(MOBILE, '.expo'))
  // Hermes's compiler does not run on Arm.
  expo(
    MOBILE,
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--output-dir',
    output,
    ...(os.arch() === 'x64' ? [] : ['--no-bytecode']),
  )
  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(output, 'metadata.json')))
  for (const platform of ['ios', 'android']) {
    const bundle = fs.readFileSync(path.join(output, fileMetadata[platform].bundle), 'latin1')
    assert.ok(bundle.includes('ERR_PRINT_INCOMPLETE'))
    assert.ok(!bundle.includes('printed-page'))
    const kinds = fileMetadata[platform].assets.map(({ ext }) => ext)
    assert.equal(kinds.filter((ext) => ext === 'wav').length, 3)
    assert.ok(!kinds.includes('wasm'))
  }
})

test('the native projects ask for the camera and not the microphone, open invite links, and keep a roster out of backups', (t) => {
  const project = scratchFolder(t, os.tmpdir())
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    fs.cpSync(path.join(MOBILE, name), path.join(project, name), { recursive: true })
  fs.symlinkSync(path.join(MOBILE, '../node_modules'), path.join(project, 'node_modules'), 'junction')
  expo(project, 'prebuild', '--no-install')
  const read = (file) => fs.readFileSync(path.join(project, file), 'utf8')

  const manifest = read('android/app/src/main/AndroidManifest.xml')
  assert.match(manifest, /android\.permission\.CAMERA"\/>/)
  assert.match(manifest, /RECORD_AUDIO" tools:node="remove"/)
  assert.match(manifest, /android\.permission\.VIBRATE"\/>/)
  assert.doesNotMatch(manifest, /FOREGROUND_SERVICE/)
  assert.match(manifest, /<data android:scheme="eventorganizercheck"\/>/)
  assert.match(manifest, /android:allowBackup="false"/)
  assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m)
  const plist = read('ios/EventOrganizerCheck/Info.plist')
  assert.match(plist, /NSCameraUsageDescription/)
  assert.match(plist, /NSLocalNetworkUsageDescription/)
  assert.match(plist, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>eventorganizercheck</)
  // Without it, an app built with Xcode 27 crashes at launch.
  assert.match(plist, /UIApplicationSceneManifest/)
  assert.doesNotMatch(plist, /NSMicrophoneUsageDescription|UIBackgroundModes/)
})

test('`npm run phone` leaves Expo online, as Expo Go on an iPhone needs', { skip: os.platform() === 'win32' }, (t) => {
  const folder = scratchFolder(t, os.tmpdir())
  fs.writeFileSync(path.join(folder, 'npx'), '#!/bin/sh\necho "$* offline=$EXPO_OFFLINE."\n', { mode: 0o755 })
  const env = { PATH: folder, DATA_DIR: folder, LAN_ADDRESS: '127.0.0.1', PORT: '0' }
  const phone = (more) => execFileSync(process.execPath, [PHONE], { env: { ...env, ...more }, encoding: 'utf8' })
  assert.match(phone(), /expo start --go offline=\./)
  assert.match(phone({ EXPO_OFFLINE: '1' }), /offline=1\./)
})
