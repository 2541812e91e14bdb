// The door's screens with the phone's own modules: camera, haptics, printing and the share sheet.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Camera } from 'expo-camera'
import * as Haptics from 'expo-haptics'
import { useKeepAwake } from 'expo-keep-awake'
import { printAsync, selectPrinterAsync } from 'expo-print'
import { Linking, Platform, Share } from 'react-native'
import { createEvent, fullRoster, sell } from '../../../backend/test/support/fixtures.js'
import { fill, sees, server, startApp, tap, tapLabel } from './support/app.jsx'

jest.mock('expo-camera', () => {
  const { View } = require('react-native')
  return {
    CameraView: (props) => <View testID="camera" {...props} />,
    Camera: { requestCameraPermissionsAsync: jest.fn() },
  }
})
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn(async () => {}) }))
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }))
jest.mock('expo-print', () => ({ printAsync: jest.fn(), selectPrinterAsync: jest.fn() }))

beforeEach(() => {
  jest.clearAllMocks()
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true })
})

async function openCheckIn(people, fields) {
  const owner = await server.signIn(undefined, 'Olga')
  const event = await createEvent(owner, fields)
  const tickets = await sell(owner, event, people)
  await startApp(owner, event)
  await tapLabel('Check-in')
  await sees(`All ${tickets.length}`)
  return { owner, event, tickets, detail: () => owner.ok.get(`${event.path}/tickets/${tickets[0].id}`) }
}

const camera = () => screen.getByTestId('camera').props
const showFrames = (data, count = 5) =>
  act(async () =>
    Array.from({ length: count }, () =>
      camera().onBarcodeScanned(Platform.select({ ios: { data }, android: { data: 'Tidied', raw: data } })),
    ),
  )

test('the scanner gives one verdict however many frames show a code, and never restarts the camera', async () => {
  const { tickets, detail } = await openCheckIn(1)
  await tap('Scan')
  const { onBarcodeScanned, barcodeScannerSettings } = (await screen.findByTestId('camera')).props
  await showFrames('junk')
  await sees('Not for this event')
  await showFrames(tickets[0].code)
  await sees('Print badge')
  await showFrames(tickets[0].code)
  await tap('Turn the torch on')
  expect(camera()).toMatchObject({ onBarcodeScanned, enableTorch: true })
  expect(barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] })
  expect(Haptics.notificationAsync.mock.calls.flat()).toEqual(['error', 'success'])
  expect(useKeepAwake).toHaveBeenCalled()
  await waitFor(async () => expect((await detail()).history).toHaveLength(1))

  await tap('Details')
  await sees('Checked in by Olga')
  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull()
  await tap('Edit contact')
  await fill('Company (optional)', 'Kite')
  await tap('Save contact')
  await sees('Kite')
  await tap(/^This phone/)
  await sees(/^Contact changed/)
})

test('a denied camera leads to the settings, or to typing the code', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  const { tickets } = await openCheckIn(1)
  await tap('Scan')
  await tap('Open settings')
  expect(openSettings).toHaveBeenCalled()
  await tap('Type the code')
  fireEvent(await screen.findByLabelText('Ticket code'), 'submitEditing', { nativeEvent: { text: tickets[0].code } })
  expect(await sees('Print badge')).toBeOnTheScreen()
})

test('a cancelled print is not recorded, a failed one is retried, and the page has the chosen size', async () => {
  const { detail } = await openCheckIn(1)
  await tap('Guest No1, Yet to arrive')
  await tap('Print badge')
  await tapLabel('89×36 mm')
  if (Platform.OS === 'ios') {
    selectPrinterAsync.mockResolvedValue({ name: 'Door labels', url: 'ipp://labels.local' })
    await tap(/^Default badge printer/)
    await sees('Door labels')
  } else await sees(/the print dialog picks the printer/)

  printAsync.mockRejectedValueOnce(
    Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
  )
  printAsync.mockRejectedValueOnce(new Error('Out of labels'))
  const pressWhenReady = async (name) => fireEvent.press(await screen.findByRole('button', { name, disabled: false }))
  await pressWhenReady('Print')
  await waitFor(() => expect(printAsync).toHaveBeenCalledTimes(1))
  await pressWhenReady('Print')
  await sees('Out of labels')
  await pressWhenReady('Retry')
  await waitFor(async () => expect((await detail()).prints.map(({ result }) => result)).toEqual(['failed', 'ok']))
  const printerUrl = Platform.OS === 'ios' ? 'ipp://labels.local' : undefined
  expect(printAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      orientation: 'landscape',
      width: 252,
      height: 102,
      printerUrl,
      html: expect.stringContaining('<svg'),
    }),
  )
})

test('an online walk-in is offered their link, with a warning while it works only on the server', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({})
  const { owner, event } = await openCheckIn(0, { format: 'online' })
  await tap('Walk-in')
  await fill('First name', 'Wanda')
  await fill('Last name', 'Walker')
  await fill('E-mail', 'wanda@example.com')
  await tap(/^Country/)
  await fill('Search', 'uk')
  await tap('United Kingdom')
  await tap('Save and check in')
  fireEvent.press(await screen.findByRole('button', { name: 'Share link', disabled: false }))
  await tap('Share anyway')
  const [{ id, countryCode }] = await fullRoster(owner, event)
  const { link } = await owner.ok.get(`${event.path}/tickets/${id}`)
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message: link }))
  expect(countryCode).toBe('GB')
})
