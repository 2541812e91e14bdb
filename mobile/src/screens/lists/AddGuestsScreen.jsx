// Adds guests in advance: one person a line, typed or pasted, into the import's preview.
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { counted } from '@organizer/shared/text.js'
import Copy from '../../components/Copy.jsx'
import Field from '../../components/Field.jsx'
import InputBox from '../../components/InputBox.jsx'
import MainButton from '../../components/MainButton.jsx'
import Page from '../../components/Page.jsx'
import Picker from '../../components/Picker.jsx'
import { SIZE, SPACE } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js'
import ImportPreview from './ImportPreview.jsx'

const WORDS = {
  icon: 'users',
  change: 'Change the guests',
  other: 'Change the guests',
  start: 'Add to the list',
  done: 'Guest list saved',
  again: 'Add more guests',
}

function GuestForm({ draft, onChange, onPreview }) {
  const { event } = useEvent()
  const types = event.ticketTypes.map(({ id, name }) => ({ value: id, label: name }))
  const isEmpty = draft.text.trim() === ''
  useLeaveGuard(!isEmpty)
  return (
    <Page footer={<MainButton label="Preview" icon="eye" disabled={isEmpty} onPress={onPreview} />}>
      <Copy quiet>Each guest gets a ticket. Nobody is checked in, and no mail is sent.</Copy>
      <Field
        label="Guests"
        hint="One person a line: a name, then an e-mail if you have it. Cells pasted from a spreadsheet work too."
      >
        <InputBox
          label="Guests"
          multiline
          autoCorrect={false}
          placeholder={'Ana López, ana@example.com\nTom Berg'}
          value={draft.text}
          onChangeText={(text) => onChange({ ...draft, text })}
          contentStyle={styles.lines}
        />
      </Field>
      {types.length > 1 && (
        <Field label="Ticket type">
          <Picker
            label="Ticket type"
            options={types}
            value={draft.ticketTypeId}
            onChange={(ticketTypeId) => onChange({ ...draft, ticketTypeId })}
          />
        </Field>
      )}
    </Page>
  )
}

export default function AddGuestsScreen() {
  const { event } = useEvent()
  const [draft, setDraft] = useState({ text: '', ticketTypeId: event.ticketTypes[0].id })
  const { text, ticketTypeId } = draft
  if (!draft.previewing) {
    return <GuestForm draft={draft} onChange={setDraft} onPreview={() => setDraft({ ...draft, previewing: true })} />
  }
  const name = counted(text.split('\n').filter((line) => line.trim()).length, 'line')
  return (
    <ImportPreview
      file={{ name, bytes: text, options: { guests: true, ticketTypeId } }}
      words={WORDS}
      change={{ onPress: () => setDraft({ text, ticketTypeId }) }}
      again={{ onPress: () => setDraft({ text: '', ticketTypeId }) }}
    />
  )
}

const styles = StyleSheet.create({
  lines: { minHeight: 4 * SIZE.control, paddingTop: SPACE.md, paddingBottom: SPACE.md },
})
