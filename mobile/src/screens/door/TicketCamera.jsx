// The camera, which reports each QR code once for as long as it is held in view.
import { useIsFocused } from '@react-navigation/native'
import { CameraView } from 'expo-camera'
import { memo, useCallback, useEffect, useRef, useState } from 'react'
import { createSightings } from '../../utils/sightings.js'

const QR_ONLY = { barcodeTypes: ['qr'] }

export default memo(function TicketCamera({ torch, onCode, onMountError, style }) {
  const focused = useIsFocused()
  const [isNew] = useState(createSightings)
  const latest = useRef({})
  useEffect(() => {
    latest.current.onCode = onCode
  })
  // Back from printing a badge, its ticket may still be lying in view.
  useEffect(() => {
    if (focused) isNew(latest.current.text, performance.now())
  }, [focused, isNew])
  // One handler for good: changing it restarts Android's camera, and the web's keeps its first.
  // On Android `data` is tidied for display, and `raw` is what the code holds.
  const onScanned = useCallback(
    ({ data, raw }) => {
      const text = (latest.current.text = raw ?? data)
      if (text.trim() && isNew(text, performance.now())) latest.current.onCode(text)
    },
    [isNew],
  )
  if (!focused) return null
  return (
    <CameraView
      style={style}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={onScanned}
      onMountError={onMountError}
    />
  )
})
