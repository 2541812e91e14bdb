// The camera, which reports a ticket once for as long as it is held in view.
import { useIsFocused } from '@react-navigation/native'
import { memo, useCallback, useEffect, useMemo, useRef } from 'react'
import { AppState } from 'react-native'
import { BARCODES } from '../../constants/barcodes.js'
import { usePrinting } from '../../hooks/door/useBadgePrint.js'
import { createSightings } from '../../utils/door/sightings.js'
import BarcodeView, { TOGETHER_MS } from './BarcodeView'

/** `onDoubt` gets `several` or `stray` for each frame that is left unchecked for that reason, and nothing at a check. */
export default memo(function TicketCamera({ door, onCode, onDoubt, ...view }) {
  const focused = useIsFocused()
  // Nobody would see a verdict behind the print dialog.
  const looking = !usePrinting() && focused
  const sightings = useMemo(
    () => createSightings({ ticketOf: (text) => door.find(text)?.code, togetherMs: TOGETHER_MS }),
    [door],
  )
  const latest = useRef({})
  useEffect(() => {
    latest.current = { looking, onCode, onDoubt }
  })

  useEffect(() => {
    const resume = () => sightings.resume(performance.now())
    resume()
    const subscription = AppState.addEventListener('change', resume)
    return () => subscription.remove()
  }, [looking, sightings])

  const onCodes = useCallback(
    (found) => {
      if (!latest.current.looking) return
      const codes = found.map(({ text, type }) => ({ text: text?.trim(), onGoods: BARCODES[type]?.onGoods }))
      const readable = codes.filter((code) => code.text)
      const { text, doubt } = sightings.see(readable, performance.now())
      if (text) latest.current.onCode(text)
      if (text || doubt) latest.current.onDoubt(doubt)
    },
    [sightings],
  )
  return focused && <BarcodeView onCodes={onCodes} {...view} />
})
