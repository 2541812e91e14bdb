// Prints a badge and records how it went.
import { useState } from 'react'
import { useEvent } from '../../context/EventContext.jsx'
import { printPage } from '../../services/printer'
import { badgePage } from '../../utils/badgePage.js'
import { useAction } from '../useAction.js'

/** Gives the `print` action and the last `failure`. A print that the user cancels is neither failed nor recorded. */
export function useBadgePrint({ ticket, layout, printer, onPrinted }) {
  const { door } = useEvent()
  const [failure, setFailure] = useState(null)
  const print = useAction(async () => {
    setFailure(null)
    const outcome = await printPage({
      html: await badgePage(layout),
      width: layout.width,
      height: layout.height,
      printer,
    }).catch((error) => {
      setFailure(error.message)
      return 'failed'
    })
    if (outcome !== 'cancelled') await door.recordPrint(ticket, outcome === 'failed' ? 'failed' : 'ok')
    if (outcome === 'sent') onPrinted()
  })
  return { print, failure }
}
