// The capacity and price of each ticket type in a preview, starting from what the import offers.
import { useState } from 'react'
import { moneyText, parseMoney } from '@organizer/shared/money.js'
import { capacity as capacityRule } from '@organizer/shared/schemas/events.js'
import { counted } from '@organizer/shared/text.js'
import { useEvent } from '../../context/EventContext.jsx'
import { wholeNumber } from '../../utils/wholeNumber.js'

function readCapacity(text, type) {
  const { data, error } = capacityRule.safeParse(wholeNumber(text))
  if (error) return { text, error: error.issues[0].message }
  const isTooFew = data < type.valid && data < type.capacity
  return isTooFew ? { text, error: `It will have ${counted(type.valid, 'valid ticket')}` } : { text, value: data }
}

function readPrice(text, { currency }) {
  const { minor, error } = parseMoney(text, currency)
  return { text, value: minor, error }
}

/**
 * Gives `types`, each with the `fields` `capacity` and `priceMinor` as `{ text, value, error }`, `type(name, field, text)`,
 * the first `wrong` one, and the import's `options` for what differs. Only the Owner's types have fields.
 */
export function useTypeSettings(ticketTypes) {
  const { may } = useEvent()
  const [typed, setTyped] = useState(new Map())
  const editable = may('editEvent') ? ticketTypes : []
  const withFields = editable.map((type) => {
    const { suggested, currency, name } = type
    const { capacity = String(suggested.capacity), priceMinor = moneyText(suggested.priceMinor, currency) } =
      typed.get(name) ?? {}
    return { ...type, fields: { capacity: readCapacity(capacity, type), priceMinor: readPrice(priceMinor, type) } }
  })
  const changed = (field) =>
    Object.fromEntries(
      withFields
        .filter((type) => type.fields[field].value !== type[field])
        .map((type) => [type.name, type.fields[field].value]),
    )
  return {
    types: may('editEvent') ? withFields : ticketTypes,
    type: (name, field, text) => setTyped(new Map(typed).set(name, { ...typed.get(name), [field]: text })),
    edited: typed.size > 0,
    wrong: withFields.find(({ fields }) => fields.capacity.error || fields.priceMinor.error),
    options: { capacities: changed('capacity'), prices: changed('priceMinor') },
  }
}
