// The ticket types that a list would add to the event, each with a field for its capacity.
import { formatMoney } from '@organizer/shared/money.js'
import { counted } from '@organizer/shared/text.js'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import Field from '../../components/Field.jsx'
import InputBox from '../../components/InputBox.jsx'
import Section from '../../components/Section.jsx'
import ShortList from '../../components/ShortList.jsx'

export default function NewTypes({ types, onCapacity }) {
  if (types.length === 0) return null
  return (
    <Section title="New ticket types">
      <Card>
        <Copy variant="small" quiet>
          How many places does each have? Walk-ins are refused once a type is full.
        </Copy>
        <ShortList items={types} what="ticket types" first={10}>
          {({ name, text, error, tickets, priceMinor, currency }) => (
            <Field
              key={name}
              label={`Capacity of ${name}`}
              hint={`${counted(tickets, 'ticket')} in this list · ${formatMoney(priceMinor, currency)}`}
              error={error}
            >
              <InputBox
                label={`Capacity of ${name}`}
                value={text}
                onChangeText={(typed) => onCapacity(name, typed)}
                error={Boolean(error)}
                inputMode="numeric"
                selectTextOnFocus
              />
            </Field>
          )}
        </ShortList>
      </Card>
    </Section>
  )
}
