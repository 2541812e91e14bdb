// The walk-in form: a new person, or the correction of one whom the server turned down.
import { useNavigation } from '@react-navigation/native'
import { pick } from 'es-toolkit'
import { useMemo, useState } from 'react'
import { REFUSALS, walkInSchema } from '@organizer/shared/schemas/door.js'
import { formatMoney } from '@organizer/shared/money.js'
import { fullName } from '@organizer/shared/text.js'
import { useConfirm } from '../../context/ConfirmContext.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { feel } from '../../services/haptics.js'
import { useDoorState } from './useDoor.js'
import { useLeaveGuard } from '../useLeaveGuard.js'
import { useSchemaForm } from '../useSchemaForm.js'

const BLANK = { firstName: '', lastName: '', email: '', countryCode: '', company: '' }

const typeError = (message) => Object.assign(new Error(message), { fields: { ticketTypeId: message } })

/** Gives the `form` and the ticket types as its `typeOptions`. `correctedId` names a turned-down walk-in. */
export function useWalkInForm(correctedId) {
  const navigation = useNavigation()
  const confirm = useConfirm()
  const { event, door } = useEvent()
  const state = useDoorState()
  const sold = useMemo(() => (state.loaded ? door.soldByType() : {}), [door, state])
  const hasRoom = (type) => (sold[type.id] ?? 0) < type.capacity
  const eventId = event.id

  const [defaultValues] = useState(() => {
    const start = { ...BLANK, ticketTypeId: (event.ticketTypes.find(hasRoom) ?? event.ticketTypes[0]).id }
    const refused = state.entries.find((entry) => entry.operation.id === correctedId)?.operation
    return { ...start, ...pick(refused ?? {}, Object.keys(start)) }
  })

  async function save(person) {
    const type = event.ticketTypes.find(({ id }) => id === person.ticketTypeId)
    if (!type) throw typeError('Choose a ticket type')
    const { refusal, ticket, operationId } = await door.walkIn(person, type, correctedId)
    if (refusal === 'ticket_type_full') throw typeError(REFUSALS[refusal])
    if (!refusal) {
      feel('green')
      return leave(() => navigation.replace('WalkInDone', { eventId, operationId, code: ticket.tempCode }))
    }
    const text = `${fullName(ticket)} already holds a ticket with ${person.email}.`
    const answer = await confirm({ title: 'Open existing attendee?', text, yes: 'Open attendee', other: 'Add anyway' })
    if (answer === 'other') await save({ ...person, allowDuplicateEmail: true })
    else if (answer) leave(() => navigation.replace('Attendee', { eventId, code: ticket.code }))
  }

  const form = useSchemaForm({ schema: walkInSchema, defaultValues, onValid: save })
  const leave = useLeaveGuard(form.formState.isDirty)
  const typeOptions = event.ticketTypes.map((type) => ({
    value: type.id,
    label: `${type.name} · ${hasRoom(type) ? formatMoney(type.priceMinor, type.currency) : 'full'}`,
  }))
  return { form, typeOptions }
}
