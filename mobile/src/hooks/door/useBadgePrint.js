// Prints badges and records how it went.
import { useIsMutating, useMutation } from '@tanstack/react-query'
import { useCallback } from 'react'
import { BADGE_SIZES } from '../../constants/badgeSizes.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useNotice } from '../../context/NoticeContext.jsx'
import { printPage } from '../../services/printer'
import { layOutBadge } from '../../utils/door/badgeLayout.js'
import { badgePages } from '../../utils/door/badgePage.js'
import { typeNameOf } from '../../utils/door/doorWords.js'
import { useDoorPreferences } from './useDoorPreferences.js'

// The system takes one print at a time.
const PRINTS = { mutationKey: ['print'], scope: { id: 'print' } }

/** A ticket's badge in one of the sizes. */
export const badgeOf = (event, ticket, size) => layOutBadge(ticket, typeNameOf(event, ticket), BADGE_SIZES[size])

/**
 * A mutation that prints the badges of some tickets as one job, and gives whether it went on.
 * A print that the user cancels is neither failed nor recorded.
 */
export function useBadgePrint(options) {
  const { event, door } = useEvent()
  const [preferences] = useDoorPreferences()
  const notify = useNotice()

  async function mutationFn(tickets) {
    const { size, printer } = preferences
    // A badge that came out must not be called failed because its record could not be stored.
    const record = (result) =>
      Promise.all(tickets.map((ticket) => door.recordPrint(ticket, result))).catch((error) => notify(error.message))
    const html = await badgePages(tickets.map((ticket) => badgeOf(event, ticket, size)))
    const started = await printPage({ html, ...BADGE_SIZES[size], printer }).catch(async (error) => {
      await record('failed')
      throw error
    })
    if (started) await record('ok')
    return started
  }
  return useMutation({ ...PRINTS, mutationFn, ...options })
}

/** Whether a print is under way on any screen. */
export const usePrinting = () => useIsMutating(PRINTS) > 0

/**
 * Gives `printBadges(tickets)`, to call with those who were just checked in. It does nothing unless this phone has
 * "Print after check-in" on, and leaves out a badge that was printed before.
 */
export function usePrintAfterCheckIn() {
  const wanted = useDoorPreferences()[0]?.printAfterCheckIn
  const notify = useNotice()
  const { mutate } = useBadgePrint({ onError: (error) => notify(`The badge was not printed. ${error.message}`) })
  return useCallback(
    (tickets) => {
      if (!wanted) return
      const due = tickets.filter((ticket) => !ticket.printedAt)
      if (due.length > 0) mutate(due)
      else notify('This badge was already sent to print.')
    },
    [wanted, mutate, notify],
  )
}
