// Each ticket type's places left after an import. The Owner can set its capacity and price here.
import { StyleSheet, View } from 'react-native'
import { formatMoney } from '@organizer/shared/money.js'
import { counted } from '@organizer/shared/text.js'
import Callout from '../../components/Callout.jsx'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import Field from '../../components/Field.jsx'
import InputBox from '../../components/InputBox.jsx'
import Row from '../../components/Row.jsx'
import Section from '../../components/Section.jsx'
import ShortList from '../../components/ShortList.jsx'
import Tag from '../../components/Tag.jsx'
import { SPACE } from '../../constants/tokens.js'

function Setting({ type, field, label, name, now, inputMode, onType }) {
  const { text, value, error } = type.fields[field]
  return (
    <Field
      label={label}
      error={error}
      hint={!type.isNew && value !== type[field] ? `Changes from ${now}` : null}
      style={styles.grow}
    >
      <InputBox
        label={`${name} of ${type.name}`}
        value={text}
        onChangeText={(typed) => onType(type.name, field, typed)}
        error={Boolean(error)}
        inputMode={inputMode}
        selectTextOnFocus
      />
    </Field>
  )
}

function Type({ type, onType }) {
  const { name, isNew, valid, fields, capacity, priceMinor, currency } = type
  const left = Math.max(0, (fields?.capacity.value ?? capacity) - valid)
  const common = { type, onType }
  return (
    <Card>
      <Row>
        <View style={styles.grow}>
          <Copy variant="strong">{name}</Copy>
          <Copy variant="small" quiet>
            {`${counted(valid, 'valid ticket')} · ${counted(left, 'place')} left`}
          </Copy>
        </View>
        {isNew && <Tag label="New type" tone="indigo" />}
      </Row>
      {fields && (
        <Row gap={SPACE.snug} style={styles.fields}>
          <Setting {...common} field="capacity" label="Capacity" name="Capacity" now={capacity} inputMode="numeric" />
          <Setting
            {...common}
            field="priceMinor"
            label={`Price (${currency})`}
            name="Price"
            now={formatMoney(priceMinor, currency)}
            inputMode="decimal"
          />
        </Row>
      )}
      {left === 0 && valid > 0 && (
        <Callout
          tone="amber"
          text={`Walk-ins will be refused as “Ticket type full”.${fields ? '' : ' The Owner can raise its capacity.'}`}
        />
      )}
    </Card>
  )
}

/** Says near the top which of the event's own types the import will change, since their fields are further down. */
export function TypeChangeNote({ types }) {
  const changes = ({ fields, ...type }) =>
    fields && Object.keys(fields).some((field) => fields[field].value !== type[field])
  const names = types.filter((type) => !type.isNew && changes(type)).map(({ name }) => name)
  const text = `The capacity or price of ${names.join(', ')} changes too, for walk-ins. Check it under Ticket types.`
  return <Callout icon="sliders" text={names.length > 0 ? text : undefined} />
}

export default function TypePlaces({ types, onType }) {
  return (
    <Section title="Ticket types" note="Afterwards">
      <ShortList items={types} what="ticket types" first={10}>
        {(type) => <Type key={type.name} type={type} onType={onType} />}
      </ShortList>
    </Section>
  )
}

const styles = StyleSheet.create({ grow: { flex: 1 }, fields: { alignItems: 'flex-start' } })
