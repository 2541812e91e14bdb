// Team, Announcements, Gallery and Settings with the phone's own modules: picker, camera, resizer and files.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Camera } from 'expo-camera'
import { Directory, File, Paths } from 'expo-file-system'
import { Image } from 'expo-image'
import { ImageManipulator } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { Blob } from 'node:buffer'
import { readFileSync } from 'node:fs'
import { Linking } from 'react-native'
import { addMember, createEvent, sell } from '../../../backend/test/support/fixtures.js'
import AnnouncementsScreen from '../../src/screens/community/AnnouncementsScreen.jsx'
import { fill, sees, server, serverUrl, startApp, tap, tapLabel } from './support/app.jsx'

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = require('react')
  const { View } = require('react-native')
  function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'file:///camera.jpg' }) }))
    return <View testID="camera" {...props} />
  }
  return { CameraView, Camera: { requestCameraPermissionsAsync: jest.fn() } }
})
jest.mock('expo-keep-awake', () => ({ useKeepAwake() {} }))
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }))
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}))

const PICTURE = new Uint8Array(readFileSync(require.resolve('../../assets/mark.png')))
const resized = new Directory(Paths.cache, 'ImageManipulator')
const phone = { saved: [], uploadsFail: false }

// Like React Native's, it reads a `{ uri }` part from the file system.
globalThis.FormData = class extends FormData {
  append(name, value) {
    if (!value.uri) return super.append(name, value)
    if (phone.uploadsFail) throw new Error('Network request failed')
    super.append(name, new Blob([new File(value.uri).bytesSync()], { type: value.type }), value.name)
  }
}

// Like the real resizer, it also enlarges, and saves into the cache.
function decodesAs(size) {
  const context = {
    resize: (wanted) => ((size = wanted), context),
    renderAsync: async () => ({ ...size, saveAsync, release() {} }),
    release() {},
  }
  async function saveAsync({ format }) {
    const file = new File(resized, `${phone.saved.push({ ...size, format })}.jpg`)
    resized.create({ idempotent: true })
    file.create({ overwrite: true })
    file.write(PICTURE)
    return { uri: file.uri, ...size }
  }
  ImageManipulator.manipulate.mockReturnValue(context)
}

beforeEach(() => Object.assign(phone, { saved: [], uploadsFail: false }))

async function pressAndAnswer(target, answer) {
  fireEvent.press(target)
  await screen.findByRole('button', { name: /^(Cancel|Stay signed in)$/ })
  await tapLabel(answer)
}

async function open(tab) {
  const owner = await server.signIn(undefined, 'Olga')
  const event = await createEvent(owner)
  await startApp(owner, event)
  await tapLabel(tab)
  return { owner, event }
}

async function postFromLibrary(caption, mimeType = 'image/heic') {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///picked', mimeType, fileSize: 3e6 }],
  })
  decodesAs({ width: 3024, height: 4032 })
  await tap('Add Photo')
  await tap('Choose from the library')
  await fill('Caption (optional)', caption)
  await tap('Post photo')
}

const keptFiles = ({ user }) => {
  const folder = new Directory(Paths.document, 'unsent-photos', user.id)
  return folder.exists ? folder.list() : []
}

test('a HEIC photo is shrunk to a JPEG, and its failed upload outlives a restart and a purged cache', async () => {
  phone.uploadsFail = true
  const { owner, event } = await open('Gallery')
  await postFromLibrary('Keynote')
  await sees('Not uploaded')
  expect(phone.saved).toEqual([{ width: 1536, height: 2048, format: 'jpeg' }])

  screen.unmount()
  resized.delete()
  phone.uploadsFail = false
  await startApp(owner, event)
  await tapLabel('Gallery')
  await tap('Retry')
  await tap(/^Photo by Olga, Keynote/)
  await waitFor(() => expect(keptFiles(owner)).toEqual([]))

  const { photos } = await owner.ok.get(`${event.path}/photos`)
  expect(photos).toHaveLength(1)
  expect((await screen.findByLabelText('Photo by Olga')).props.source).toEqual([
    { uri: serverUrl + photos[0].url, headers: { Authorization: `Bearer ${owner.token}` } },
  ])
  await tap('Like')
  await sees('1 like')
  await fill('Add a comment', 'Well said')
  await tap('Post comment')
  await sees('1 comment')
  await tap('Hide comment by Olga')
  await sees('Hidden')
})

test('a PNG stays a PNG, since a JPEG would be black where it is clear', async () => {
  await open('Gallery')
  await postFromLibrary('Logo', 'image/png')
  await screen.findByLabelText(/^Photo by Olga, Logo/)
  expect(phone.saved).toEqual([{ width: 1536, height: 2048, format: 'png' }])
})

test('a denied camera offers the settings, and an allowed one takes a photo that is not enlarged', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false }).mockResolvedValue({ granted: true })
  decodesAs({ width: 1280, height: 960 })
  await open('Gallery')
  await tap('Add Photo')
  await tap('Take a photo')
  await tap('Open settings')
  expect(Linking.openSettings).toHaveBeenCalled()
  await tap('Close the camera')

  await tap('Take a photo')
  const camera = await screen.findByTestId('camera')
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled()
  fireEvent(camera, 'cameraReady')
  await tap('Take photo')
  await tap('Post photo')
  expect(await screen.findByLabelText('Photo by Olga, 0 likes, 0 comments')).toBeOnTheScreen()
  expect(phone.saved).toEqual([{ width: 1280, height: 960, format: 'jpeg' }])
})

test('sign-out removes unsent photos, working copies and the image cache', async () => {
  const caches = [jest.spyOn(Image, 'clearDiskCache'), jest.spyOn(Image, 'clearMemoryCache')]
  for (const clear of caches) clear.mockResolvedValue(true)
  phone.uploadsFail = true
  const { owner } = await open('Gallery')
  await postFromLibrary('Unsent')
  await sees('Not uploaded')
  expect(keptFiles(owner)).toHaveLength(1)
  await tapLabel('All events')
  await tapLabel('Settings')
  await pressAndAnswer(await screen.findByLabelText('Sign out'), 'Sign out')
  await sees('Sign in')
  await waitFor(async () => expect((await owner.get('/me')).status).toBe(401))
  expect([keptFiles(owner), resized.exists]).toEqual([[], false])
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(owner.user.id))).toEqual([])
  for (const clear of caches) expect(clear).toHaveBeenCalled()
})

test('the Owner invites, hears that this server sends no e-mail, and changes a role', async () => {
  const { owner, event } = await open('Team')
  await addMember(server, owner, event, 'checkin_staff', 'Sam')
  await tap('Invite people')
  await fill('E-mail addresses', 'new@example.com two@example.com')
  await tap('Send invites')
  await sees(/^This server sends no e-mail\. Ask new@example.com, two@example.com/)
  await tap('Sam, Check-in staff, Active')
  await pressAndAnswer(await screen.findByLabelText('Admin'), 'Change role')
  expect(await screen.findByLabelText('Sam, Admin, Active')).toBeOnTheScreen()
})

test('invited staff give their name, accept, and are on Check-in with the roster', async () => {
  const [owner, guest] = [await server.signIn(), await server.signIn()]
  const event = await createEvent(owner)
  await sell(owner, event, [{ firstName: 'Ana', lastName: 'López' }])
  await owner.ok.post(`${event.path}/members`, { email: guest.user.email, role: 'checkin_staff' })
  await startApp(guest)
  await fill('Your name', 'Jo Kowalski')
  await tap('Accept invite')
  await sees('Ana López')
  expect((await guest.ok.get('/me')).displayName).toBe('Jo Kowalski')
})

test('an announcement is scheduled, then edited and sent at once', async () => {
  await open('Announcements')
  await sees('No phone gets a notification')
  await tap('Compose')
  await fill('Title', 'Lunch 🥪')
  await sees('7/60')
  await fill('Message', 'On the terrace.')
  await tapLabel('At a set time')
  await tap('Schedule')
  await sees('Scheduled')
  await tap('Edit Lunch 🥪')
  await tapLabel('Now')
  await tap('Send now')
  await sees('Sent')
  expect(screen.queryByRole('button', { name: /^Edit Lunch/ })).toBeNull()
})

test('a change of plan opens Compose with its words, and is announced once however often it is opened', async () => {
  const { owner, event } = await open('Announcements')
  await sees('No announcements yet')
  const { navigation } = screen.UNSAFE_getByType(AnnouncementsScreen).props
  for (const notice of ['Announcement sent.', 'Your first try went through, so it is announced once.']) {
    act(() => navigation.navigate('Compose', { eventId: event.id, news: 'venue', since: '1' }))
    await tap('Send now')
    await sees(notice)
  }
  const { announcements } = await owner.ok.get(`${event.path}/announcements`)
  expect(announcements).toMatchObject([{ title: 'The venue has changed' }])
})
