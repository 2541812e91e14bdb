// What an edit changed, so that saving it leaves alone what others changed meanwhile.
import { isEqual, omit, pick, pickBy } from 'es-toolkit'

// A price means nothing without its currency, so they change together.
const TYPE_PARTS = [['name'], ['priceMinor', 'currency'], ['capacity']]

/** The form's fields that differ from the event as it was when the form opened. */
export function changedFields(opened, fields) {
  return pickBy(fields, (value, name) => !isEqual(value, opened[name]))
}

/** The `latest` ticket types, with the changes that lead from `opened` to `edited`. */
export function mergeTicketTypes({ opened, edited, latest }) {
  const withId = (types, id) => types.find((type) => type.id === id)
  const addedElsewhere = latest.filter(({ id }) => !withId(opened, id))

  const kept = edited.flatMap((type) => {
    const before = withId(opened, type.id)
    if (!before) {
      const twin = addedElsewhere.find(({ name }) => name.toLowerCase() === type.name.toLowerCase())
      return { ...type, id: twin?.id }
    }
    const changed = TYPE_PARTS.filter((part) => part.some((name) => type[name] !== before[name])).flat()
    const now = withId(latest, type.id)
    if (now) return { ...now, ...pick(type, changed) }
    return changed.length > 0 ? omit(type, ['id']) : []
  })
  return [...kept, ...addedElsewhere.filter(({ id }) => !withId(kept, id))]
}
