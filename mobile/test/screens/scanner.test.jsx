// The scanner and the badge with the phone's own modules: camera, sound, vibration and printing.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { played } from 'expo-audio'
import { Camera } from 'expo-camera'
import { notificationAsync } from 'expo-haptics'
import { useKeepAwake } from 'expo-keep-awake'
import { printAsync, selectPrinterAsync } from 'expo-print'
import { Linking, Platform, Vibration } from 'react-native'
import { createEvent, sell } from '../../../backend/test/support/fixtures.js'
import { storage } from '../../src/database/storage'
import { sees, server, startApp, tap, tapLabel } from './support/app.jsx'

jest.mock('expo-camera', () => {
  const { View } = require('react-native')
  return {
    CameraView: (props) => <View testID="camera" {...props} />,
    Camera: { requestCameraPermissionsAsync: jest.fn() },
  }
})
jest.mock('expo-haptics', () => ({ notificationAsync: jest.fn(async () => {}) }))
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }))
jest.mock('expo-print', () => ({ printAsync: jest.fn(), selectPrinterAsync: jest.fn() }))
jest.mock('../../assets/sounds/green.wav', () => 'green')
jest.mock('../../assets/sounds/amber.wav', () => 'amber')
jest.mock('../../assets/sounds/red.wav', () => 'red')

const isIos = Platform.OS === 'ios'
const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {})
const felt = () => (isIos ? notificationAsync : vibrate).mock.calls.map(String)
// The camera's time passes only with its frames, so a slow machine does not make a held ticket look gone.
let cameraTime = 0
jest.spyOn(globalThis.performance, 'now').mockImplementation(() => cameraTime)

beforeEach(() => {
  jest.clearAllMocks()
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true })
})

async function openCheckIn(people) {
  const owner = await server.signIn(undefined, 'Olga')
  const event = await createEvent(owner)
  const tickets = await sell(owner, event, people)
  await startApp(owner, event)
  await tapLabel('Check-in')
  await sees(`All ${tickets.length}`)
  const detail = (index) => owner.ok.get(`${event.path}/tickets/${tickets[index].id}`)
  return { codes: tickets.map(({ code }) => code), detail }
}

const camera = async () => (await screen.findByTestId('camera')).props

// Five frames over a second, after a moment with nothing in view.
async function show(...texts) {
  const { onBarcodeScanned } = await camera()
  cameraTime += 300
  for (let frame = 0; frame < 5; frame++) {
    cameraTime += 200
    for (const text of texts)
      onBarcodeScanned({ type: 'qr', ...(isIos ? { data: text } : { data: 'Tidy', raw: text }) })
    await act(() => new Promise((resolve) => setTimeout(resolve, 20)))
  }
}

test('each code gets one verdict with its own sound and vibration, and the camera is never restarted', async () => {
  const { codes, detail } = await openCheckIn([{}, { status: 'cancelled' }])
  await tap('Scan')
  const { onBarcodeScanned, barcodeScannerSettings } = await camera()
  await show(codes[0])
  await sees('Print badge')
  await show(codes[1])
  await sees('Ticket cancelled')
  await show(codes[0])
  await sees(/^Already checked in/)
  expect(played.mock.calls.flat()).toEqual(['green', 'red', 'amber'])
  expect(felt()).toEqual(isIos ? ['success', 'error', 'warning'] : ['0,70', '0,560', '0,90,60,90,60,90'])

  await tap('Turn the sound off')
  await screen.findByLabelText('Turn the sound on')
  await show('junk')
  await sees('Not for this event')
  expect([played.mock.calls.length, felt().length]).toEqual([3, 4])

  await tap('Turn the torch on')
  expect(await camera()).toMatchObject({ onBarcodeScanned, enableTorch: true })
  expect(barcodeScannerSettings).toEqual({ barcodeTypes: ['qr', 'aztec', 'pdf417', 'datamatrix', 'code128'] })
  expect(useKeepAwake).toHaveBeenCalled()
  await waitFor(async () => expect((await detail(0)).history).toHaveLength(1))
  await show(codes[0])
  await tap('Details')
  await sees('Checked in by Olga')
  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull()
})

test('two tickets on one sheet check nobody in until one is covered', async () => {
  const { codes, detail } = await openCheckIn(2)
  await tap('Scan')
  await show(...codes)
  await sees('Ready for the next ticket')
  await show(codes[1])
  await waitFor(async () => expect((await detail(1)).history).toHaveLength(1))
  expect((await detail(0)).history).toEqual([])
})

test('a denied camera leads to the settings, or to typing the code', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  const { codes } = await openCheckIn(1)
  await tap('Scan')
  await tap('Open settings')
  expect(openSettings).toHaveBeenCalled()
  await tap('Type the code')
  fireEvent(await screen.findByLabelText('Ticket code'), 'submitEditing', { nativeEvent: { text: codes[0] } })
  expect(await sees('Print badge')).toBeOnTheScreen()
})

test('a cancelled print is not recorded, a failed one is retried, and only an iPhone says that it was sent', async () => {
  await storage.setItem('device/badge', '{"size":')
  const { detail } = await openCheckIn(1)
  await tap('Guest No1, Yet to arrive')
  await tap('Print badge')
  await tapLabel('89×36 mm')
  if (isIos) {
    selectPrinterAsync.mockResolvedValue({ name: 'Door labels', url: 'ipp://labels.local' })
    await tap(/^Default badge printer/)
    await sees('Door labels')
  } else await sees(/the print dialog picks the printer/)

  printAsync.mockRejectedValueOnce(Object.assign(new Error('Not completed'), { code: 'ERR_PRINT_INCOMPLETE' }))
  printAsync.mockRejectedValueOnce(new Error('Out of labels'))
  const pressWhenReady = async (name) => fireEvent.press(await screen.findByRole('button', { name, disabled: false }))
  await pressWhenReady('Print')
  await waitFor(() => expect(printAsync).toHaveBeenCalledTimes(1))
  await pressWhenReady('Print')
  await sees('Out of labels')
  await pressWhenReady('Retry')
  await sees(isIos ? 'Badge sent to the printer.' : 'Print dialog opened.')
  await waitFor(async () => expect((await detail(0)).prints.map(({ result }) => result)).toEqual(['failed', 'ok']))
  expect(printAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      orientation: 'landscape',
      width: 252,
      height: 102,
      textZoom: 100,
      printerUrl: isIos ? 'ipp://labels.local' : undefined,
      html: expect.stringContaining('<svg'),
    }),
  )
  await tap(/^This phone/)
  await sees(/^Print failed/)
  expect(screen.queryByText(/Badge printed|tap to retry/)).toBeNull()
})

test('with “Print after check-in”, nobody is checked in behind the dialog, and the ticket stays green', async () => {
  await storage.setItem('device/badge', JSON.stringify({ size: 'a6', printAfterCheckIn: true }))
  let closeDialog
  printAsync.mockReturnValueOnce(new Promise((resolve) => (closeDialog = resolve)))
  const { codes, detail } = await openCheckIn(2)
  await tap('Scan')
  await show(codes[0])
  await waitFor(() => expect(printAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 298 })))
  await show(codes[1])
  await show(codes[1])
  closeDialog()
  await waitFor(async () => expect((await detail(0)).prints).toHaveLength(1))
  await show(codes[0])
  expect(played.mock.calls.flat()).toEqual(['green'])
  await show(codes[1])
  await waitFor(() => expect(printAsync).toHaveBeenCalledTimes(2))
})

test('a double tap on a row is one green and one badge', async () => {
  await storage.setItem('device/badge', JSON.stringify({ printAfterCheckIn: true }))
  const { detail } = await openCheckIn(1)
  const button = await screen.findByRole('button', { name: 'Check in: Guest No1' })
  fireEvent.press(button)
  fireEvent.press(button)
  await waitFor(async () => expect((await detail(0)).prints).toHaveLength(1))
  expect([played.mock.calls.flat(), printAsync.mock.calls.length]).toEqual([['green'], 1])
})
