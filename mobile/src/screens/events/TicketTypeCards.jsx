// The event form's ticket types, a card each.
import { useFieldArray } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { LIMITS } from '@organizer/shared/limits.js'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import IconButton from '../../components/IconButton.jsx'
import PickerField from '../../components/PickerField.jsx'
import Row from '../../components/Row.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import Tag from '../../components/Tag.jsx'
import TextField from '../../components/TextField.jsx'
import { COLOR, SPACE } from '../../constants/tokens.js'
import { CURRENCY_OPTIONS } from '../../utils/events/currencies.js'

function TypeCard({ control, index, used, onRemove }) {
  const title = `Ticket type ${index + 1}`
  const field = (name, label) => ({
    control,
    name: `ticketTypes.${index}.${name}`,
    label,
    accessibleName: `${title} ${name}`,
  })
  return (
    <Card>
      <Row spread>
        <Copy variant="strong" role="heading">
          {title}
        </Copy>
        {used && <Tag label="Has tickets" icon="lock" />}
        {!used && onRemove && (
          <IconButton
            icon="trash-2"
            label={`Remove ${title.toLowerCase()}`}
            color={COLOR.red}
            onPress={onRemove}
            style={styles.remove}
          />
        )}
      </Row>
      <TextField {...field('name', 'Name')} placeholder="Early bird" />
      <Row wrap style={styles.money}>
        <TextField
          {...field('price', 'Price')}
          kind="amount"
          placeholder="0 if free"
          selectTextOnFocus
          style={styles.half}
        />
        <PickerField
          {...field('currency', 'Currency')}
          options={CURRENCY_OPTIONS}
          disabled={used}
          style={styles.half}
        />
      </Row>
      <TextField
        {...field('capacity', 'Capacity')}
        kind="number"
        hint="Walk-ins are refused once this many are sold."
        selectTextOnFocus
      />
    </Card>
  )
}

export default function TicketTypeCards({ form, usedTypeIds }) {
  const { control, getValues } = form
  const { fields, append, remove } = useFieldArray({ control, name: 'ticketTypes', keyName: 'key' })
  const add = () => append({ name: '', price: '', currency: getValues('ticketTypes').at(-1).currency, capacity: '' })
  return (
    <>
      {fields.map(({ key, id }, index) => (
        <TypeCard
          key={key}
          control={control}
          index={index}
          used={usedTypeIds.includes(id)}
          onRemove={fields.length > 1 && (() => remove(index))}
        />
      ))}
      {fields.length < LIMITS.ticketTypesPerEvent && <SoftButton label="Add ticket type" icon="plus" onPress={add} />}
    </>
  )
}

const styles = StyleSheet.create({
  remove: { marginVertical: -SPACE.sm, marginRight: -SPACE.sm },
  money: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: 110 },
})
