// The walk-in form: a new person, or the correction of one whom the server turned down.
import { useNavigation } from '@react-navigation/native'
import { mapValues } from 'es-toolkit'
import { useState } from 'react'
import { REFUSALS } from '@organizer/shared/doorOperations.js'
import { formatMoney } from '@organizer/shared/money.js'
import { walkInSchema } from '@organizer/shared/schemas/door.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useLeaveGuard } from '../useLeaveGuard.js'
import { useSchemaForm } from '../useSchemaForm.js'
import { useDoorState } from './useDoor.js'
import { useEmailQuestion } from './useEmailQuestion.js'
import { useWelcome } from './useWelcome.js'

const BLANK = { firstName: '', lastName: '', email: '', countryCode: '', company: '' }

const typeError = (message) => Object.assign(new Error(message), { fields: { ticketTypeId: message } })

/** Gives the `form` and the ticket types as its `typeOptions`. `correctedId` names a turned-down walk-in. */
export function useWalkInForm(correctedId) {
  const navigation = useNavigation()
  const askAboutEmail = useEmailQuestion()
  const welcome = useWelcome()
  const { event, door } = useEvent()
  const { entries } = useDoorState()
  const hasRoom = (type) => door.roster().counts(type.id).valid < type.capacity

  const [defaultValues] = useState(() => {
    const start = { ...BLANK, ticketTypeId: (event.ticketTypes.find(hasRoom) ?? event.ticketTypes[0]).id }
    const refused = entries.find((entry) => entry.operation.id === correctedId)?.operation
    // The roster shows them with the edits that were made since.
    const lastTyped = refused && door.find(refused.tempCode)
    return mapValues(start, (blank, field) => lastTyped?.[field] ?? blank)
  })

  async function save(person) {
    const type = event.ticketTypes.find(({ id }) => id === person.ticketTypeId)
    if (!type) throw typeError('Choose a ticket type')
    const { refusal, ticket, operationId } = await door.walkIn(person, type, correctedId)
    if (refusal === 'ticket_type_full') throw typeError(REFUSALS[refusal])
    if (!refusal) {
      welcome([ticket])
      leave(() => navigation.replace('WalkInDone', { eventId: event.id, operationId, code: ticket.tempCode }))
    } else if (await askAboutEmail(ticket, { anyway: 'Add anyway', leave })) {
      await save({ ...person, allowDuplicateEmail: true })
    }
  }

  const form = useSchemaForm({ schema: walkInSchema, defaultValues, onValid: save })
  const leave = useLeaveGuard(form.formState.isDirty)
  const typeOptions = event.ticketTypes.map((type) => ({
    value: type.id,
    label: `${type.name} · ${hasRoom(type) ? formatMoney(type.priceMinor, type.currency) : 'full'}`,
  }))
  return { form, typeOptions }
}
