// The form that creates or edits an event.
import { useEffect, useRef } from 'react'
import { eventFormSchema, movedEnd, newEventValues, storedEventValues } from '../../utils/events/eventForm.js'
import { PHONE_ZONE } from '../../utils/phoneZone.js'
import { useLeaveGuard } from '../useLeaveGuard.js'
import { useSchemaForm } from '../useSchemaForm.js'

// These can put another field right: a zone its times, a currency its price, a format the fields that it hides.
const AFFECTS_OTHERS = /^(format|timeZone|startAt|ticketTypes(\.\d+\.(name|currency))?)$/

/** Gives `{ form, leave }`. `stored` is the event to edit, if any, and `save(fields, leave)` takes the checked fields. */
export function useEventForm({ stored, save }) {
  const form = useSchemaForm({
    schema: eventFormSchema(stored),
    defaultValues: stored ? storedEventValues(stored) : newEventValues(PHONE_ZONE, Date.now()),
    onValid: (fields) => save(fields, leave),
  })
  const { watch, getValues, setValue, trigger } = form
  const { isDirty, isSubmitted } = form.formState
  const leave = useLeaveGuard(isDirty)

  // The end follows the start until the user sets it. Only the user's own changes have a `type`.
  const endWasTyped = useRef(false)
  useEffect(() => {
    let from = getValues('startAt')
    return watch(({ startAt: to, endAt }, { name, type }) => {
      if (name === 'endAt' && type) endWasTyped.current = true
      if (name !== 'startAt' || !to || endWasTyped.current) return
      const moved = movedEnd(endAt, { from, to })
      from = to
      setValue('endAt', moved, { shouldDirty: true })
    }).unsubscribe
  }, [watch, getValues, setValue])

  useEffect(() => {
    if (isSubmitted) return watch((_values, { name }) => AFFECTS_OTHERS.test(name) && trigger()).unsubscribe
  }, [isSubmitted, watch, trigger])

  return { form, leave }
}
