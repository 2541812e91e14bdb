// What in a preview looks like a mistake, with the choice that settles it.
import { StyleSheet, View } from 'react-native'
import Callout from '../../components/Callout.jsx'
import Choices from '../../components/Choices.jsx'
import { SPACE } from '../../constants/tokens.js'

const CHOICES = [
  { value: true, label: 'The same tickets' },
  { value: false, label: 'Other tickets' },
]
const NAMED = 3

export default function Warnings({ report: { warnings, lookalikes, columns }, samePeople, onSamePeople }) {
  const said = Object.fromEntries(warnings.map(({ kind, message }) => [kind, message]))
  const names =
    lookalikes
      .slice(0, NAMED)
      .map(({ name }) => name)
      .join(', ') + (lookalikes.length > NAMED ? '…' : '')
  // With a ticket id, there is no doubt whose barcode changes.
  const byName = said.barcodes && !columns.some(({ field }) => field === 'ticketId')
  const doubt = said.lookalikes ? `${said.lookalikes} (${names})` : 'They were matched by name or e-mail.'
  return (
    <>
      <Callout tone="amber" title={said.names} text={said.names && 'Choose it under Columns, if the list has one.'} />
      <Callout tone="amber" title={said.barcodes && 'Check the Barcode column'} text={said.barcodes} />
      {Boolean(said.lookalikes || byName || samePeople !== undefined) && (
        <Callout tone="amber" icon="users" title="Are these the same tickets as before?" text={doubt}>
          <View style={styles.choices}>
            <Choices
              label="The same tickets?"
              options={CHOICES}
              value={samePeople ?? !said.lookalikes}
              onChange={onSamePeople}
            />
          </View>
        </Callout>
      )}
    </>
  )
}

const styles = StyleSheet.create({ choices: { marginTop: SPACE.sm } })
