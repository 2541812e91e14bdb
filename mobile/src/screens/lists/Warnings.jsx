// What in a preview looks like a mistake, with the choice that settles it.
import { StyleSheet, View } from 'react-native'
import { LIST_QUESTIONS } from '@organizer/shared/lists.js'
import Callout from '../../components/Callout.jsx'
import Choices from '../../components/Choices.jsx'
import { SPACE } from '../../constants/tokens.js'
import { answersTo } from './Question.jsx'

const NAMED = 3

export default function Warnings({ report: { warnings, lookalikes }, samePeople, onSamePeople }) {
  const said = Object.fromEntries(warnings.map(({ kind, message }) => [kind, message]))
  const names =
    lookalikes
      .slice(0, NAMED)
      .map(({ name }) => name)
      .join(', ') + (lookalikes.length > NAMED ? '…' : '')
  const doubt = said.lookalikes ? `${said.lookalikes} (${names})` : 'They are matched by name, e-mail or order.'
  return (
    <>
      <Callout tone="amber" title={said.names} text={said.names && 'Choose it under Columns, if the list has one.'} />
      <Callout tone="amber" title={said.barcodes && 'Check the Barcode column'} text={said.barcodes} />
      {Boolean(said.lookalikes || samePeople) && (
        <Callout tone="amber" icon="users" title={LIST_QUESTIONS.samePeople.title} text={doubt}>
          <View style={styles.choices}>
            <Choices
              label="The same tickets?"
              options={answersTo('samePeople')}
              value={samePeople}
              onChange={onSamePeople}
            />
          </View>
        </Callout>
      )}
    </>
  )
}

const styles = StyleSheet.create({ choices: { marginTop: SPACE.sm } })
