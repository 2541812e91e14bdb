// Reads the barcodes in a video's frames, on a thread of its own so that the screen stays responsive.
import { noop } from 'es-toolkit'
import { Asset } from 'expo-asset'
import wasm from 'zxing-wasm/reader/zxing_reader.wasm'

let decoder = null

// Each question has a channel of its own, so that a scanner never gets the answer for the one that closed before it.
function ask(worker, question, transfer = []) {
  const { port1, port2 } = new MessageChannel()
  return new Promise((resolve, reject) => {
    port1.onmessage = ({ data }) => (data instanceof Error ? reject(data) : resolve(data))
    worker.onerror = reject
    worker.postMessage(question, [port2, ...transfer])
  }).finally(() => port1.close())
}

async function start() {
  const worker = new Worker(new URL('./decoderThread.web.js', window.location.href))
  try {
    await ask(worker, { wasmUrl: Asset.fromModule(wasm).uri })
    return worker
  } catch (cause) {
    worker.terminate()
    decoder = null
    throw Object.assign(new Error('The decoder did not load', { cause }), { access: 'unloaded' })
  }
}

const load = () => (decoder ??= start())

// Loaded with the door's screens, so that the scanner also starts after the network has gone.
load().catch(noop)

// Each gives a function that waits for the newest frame. Chromium hands frames over before it has shown them.
function framesOfTrack(video) {
  const [track] = video.srcObject.getVideoTracks()
  const reader = new MediaStreamTrackProcessor({ track, maxBufferSize: 1 }).readable.getReader()
  return async () => (await reader.read()).value
}

function framesOnScreen(video) {
  const next = () => new Promise((resolve) => video.requestVideoFrameCallback(resolve))
  let shown = next()
  return async () => {
    await shown
    // Asked for now, so that a frame that comes during the reading is taken straight after it.
    shown = next()
    // A video has no picture for a moment when the phone is turned.
    return createImageBitmap(video).catch(noop)
  }
}

/** Gives `onCodes` the `{ text, type }` codes of each frame, while the camera runs and until `signal` aborts. */
export async function watchVideo(video, onCodes, signal) {
  const worker = await load()
  if (signal.aborted) return
  const nextFrame = window.MediaStreamTrackProcessor ? framesOfTrack(video) : framesOnScreen(video)
  while (video.srcObject.active) {
    const frame = await nextFrame()
    const codes = frame ? await ask(worker, { frame }, [frame]) : []
    // Nobody would see a verdict in a hidden tab.
    if (!signal.aborted && !document.hidden) onCodes(codes)
  }
}
