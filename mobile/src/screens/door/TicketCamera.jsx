// The camera, which reports each QR code once for as long as it is held in view.
import { useIsFocused } from '@react-navigation/native'
import { CameraView } from 'expo-camera'
import { memo, useEffect, useRef, useState } from 'react'
import { createSightings } from '../../utils/sightings.js'

const QR_ONLY = { barcodeTypes: ['qr'] }

export default memo(function TicketCamera({ torch, onCode, onMountError, style }) {
  const focused = useIsFocused()
  const latest = useRef(null)
  useEffect(() => {
    latest.current = onCode
  })
  // One handler for good: changing it restarts Android's camera, and the web's keeps its first.
  const [onScanned] = useState(() => {
    const isNew = createSightings()
    return ({ data }) => data.trim() && isNew(data, performance.now()) && latest.current(data)
  })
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
