// The browser's camera, with each frame read as it comes. expo-camera reads a small one every 300 ms, on the page's thread.
import { noop } from 'es-toolkit'
import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { watchVideo } from '../../services/decoder.web.js'

// Sharp enough for the thin bars of PDF417 and Code 128.
const CAMERA = { facingMode: 'environment', width: 1280, height: 720, frameRate: 30 }

/** The decoder gives all the codes of a frame at once. */
export const TOGETHER_MS = 0

export default function BarcodeView({ torch, onCodes, onMountError }) {
  const video = useRef(null)
  const [track, setTrack] = useState(null)

  useEffect(() => {
    const element = video.current
    const leaving = new AbortController()
    const { signal } = leaving
    async function watch() {
      const stream = await navigator.mediaDevices.getUserMedia({ video: CAMERA })
      const [camera] = stream.getVideoTracks()
      if (signal.aborted) return camera.stop()
      signal.onabort = () => camera.stop()
      camera.onended = onMountError
      element.srcObject = stream
      setTrack(camera)
      await watchVideo(element, onCodes, signal)
    }
    watch().catch((error) => signal.aborted || onMountError(error))
    return () => leaving.abort()
  }, [onCodes, onMountError])

  useEffect(() => {
    if (track?.getCapabilities?.().torch) track.applyConstraints({ ...CAMERA, advanced: [{ torch }] }).catch(noop)
  }, [track, torch])

  return (
    <View style={StyleSheet.absoluteFill}>
      <video ref={video} autoPlay playsInline muted style={PICTURE} />
    </View>
  )
}

const PICTURE = { width: '100%', height: '100%', objectFit: 'cover' }
