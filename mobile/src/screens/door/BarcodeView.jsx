// The phone's camera, which tells `onCodes` the `{ text, type }` of the barcodes that it sees.
import { CameraView } from 'expo-camera'
import { useMemo } from 'react'
import { StyleSheet } from 'react-native'
import { BARCODES } from '../../constants/barcodes.js'

const SETTINGS = { barcodeTypes: Object.keys(BARCODES) }
// An iPhone reports the codes of one frame one by one.
const FRAME_MS = 15

/** Android reports one code of each frame, so only a few frames tell what is in view. */
export const TOGETHER_MS = 250

/** `onCodes` must stay the same, since a new handler restarts Android's camera. */
export default function BarcodeView({ torch, onCodes, onMountError }) {
  const onScanned = useMemo(() => {
    const frame = []
    return ({ type, data, raw }) => {
      if (frame.length === 0) setTimeout(() => onCodes(frame.splice(0)), FRAME_MS)
      // On Android `data` is tidied for display, and `raw` is what the code holds.
      frame.push({ type, text: raw ?? data })
    }
  }, [onCodes])
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={SETTINGS}
      onBarcodeScanned={onScanned}
      onMountError={onMountError}
    />
  )
}
