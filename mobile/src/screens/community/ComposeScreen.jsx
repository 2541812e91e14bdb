// Writes an announcement, or changes one that has not gone out. Its params are an `announcement` or a `draft`.
import { BODY_LENGTH, TITLE_LENGTH, TOPIC_LABELS } from '@organizer/shared/schemas/announcements.js'
import { zoneLabel } from '@organizer/shared/times.js'
import Callout from '../../components/Callout.jsx'
import ChoiceField from '../../components/ChoiceField.jsx'
import Choices from '../../components/Choices.jsx'
import CountedField from '../../components/CountedField.jsx'
import DateTimeField from '../../components/DateTimeField.jsx'
import Field from '../../components/Field.jsx'
import MainButton from '../../components/MainButton.jsx'
import Page from '../../components/Page.jsx'
import TextField from '../../components/TextField.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useCompose } from '../../hooks/community/useCompose.js'
import SenderNote from './SenderNote.jsx'

const TOPICS = Object.entries(TOPIC_LABELS).map(([value, label]) => ({ value, label }))
const TIMINGS = [
  { value: false, label: 'Now' },
  { value: true, label: 'At a set time' },
]

export default function ComposeScreen({ route }) {
  const { zone } = useEvent()
  const { form, later, setLater, list } = useCompose(route.params)
  const { control } = form
  // The field that is wrong may have scrolled out of view.
  const wrong = Object.keys(form.formState.errors).length > 0 && 'Not sent. Check the fields marked in red.'

  const footer = (
    <>
      <Callout tone="red" text={form.failure ?? wrong} />
      <MainButton
        label={later ? 'Schedule' : 'Send now'}
        icon={later ? 'clock' : 'send'}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  )
  return (
    <Page footer={footer}>
      <CountedField control={control} name="title" label="Title" limit={TITLE_LENGTH} />
      <CountedField control={control} name="body" label="Message" limit={BODY_LENGTH} multiline />
      <ChoiceField control={control} name="topic" label="Topic" options={TOPICS} />
      <TextField control={control} name="sessionName" label="Session name (optional)" />
      <Field label="Send" hint={!later && 'Once sent, it cannot be changed.'}>
        <Choices label="Send" options={TIMINGS} value={later} onChange={setLater} />
      </Field>
      {later && <DateTimeField control={control} name="sendAt" label="Send at" hint={`In ${zoneLabel(zone)}.`} />}
      <SenderNote query={list} />
    </Page>
  )
}
