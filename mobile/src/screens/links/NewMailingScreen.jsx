// Writes a mailing. It starts from an `offer`, an audience `to`, a mailing to write `anew`, or the `news` of a change.
import { AUDIENCES, mailWords } from '@organizer/shared/mailings.js'
import { MAILING_NOTE_LENGTH } from '@organizer/shared/schemas/mailings.js'
import { counted } from '@organizer/shared/text.js'
import Callout from '../../components/Callout.jsx'
import Card from '../../components/Card.jsx'
import ChoiceField from '../../components/ChoiceField.jsx'
import Copy from '../../components/Copy.jsx'
import CountedField from '../../components/CountedField.jsx'
import IconTile from '../../components/IconTile.jsx'
import Loaded from '../../components/Loaded.jsx'
import MainButton from '../../components/MainButton.jsx'
import Page from '../../components/Page.jsx'
import Row from '../../components/Row.jsx'
import SendTimeField from '../../components/SendTimeField.jsx'
import { SIZE, SPACE } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useMailingForm } from '../../hooks/links/useMailingForm.js'
import { useNow } from '../../hooks/useNow.js'
import { useMailings } from '../../queries/mailings.js'
import { audienceLabels } from '../../utils/links/mailOffers.js'
import AnnounceToo from './AnnounceToo.jsx'
import MailBlocked from './MailBlocked.jsx'

function Preview({ kind, audience }) {
  const { event, format } = useEvent()
  const now = useNow()
  const { subject, lead, leads } = mailWords({ kind, audience }, event, now)
  return (
    <>
      <Card>
        <Row gap={SPACE.snug}>
          <IconTile icon="mail" gradient={format.gradient} size={SIZE.target} />
          <Copy variant="strong" role="heading">
            {subject}
          </Copy>
        </Row>
        <Copy variant="small" quiet>
          {`“${lead}” With the time, the place${leads ? ', a calendar file' : ''} and the reader’s own link.`}
        </Copy>
      </Card>
      {leads && format.joinsByLink && !event.meetingUrl && (
        <Callout tone="amber" title="No meeting link yet" text="Nobody can press Join until the event has one." />
      )}
    </>
  )
}

function MailingForm({ params, mailings, audiences }) {
  const { format, zone } = useEvent()
  const form = useMailingForm(params, mailings)
  const { control } = form
  const [kind, to, later] = form.watch(['kind', 'to', 'later'])
  const options = AUDIENCES.map((value) => ({ value, label: audienceLabels(format)[value] }))
  const count = counted(audiences[to], 'address', 'addresses')
  const wrong = Object.values(form.formState.errors)[0]?.message

  const footer = (
    <>
      <Callout tone="red" text={form.failure ?? wrong} />
      <MainButton
        label={later ? 'Schedule' : `Send to ${count}`}
        icon={later ? 'clock' : 'send'}
        busy={form.busy}
        disabled={!later && audiences[to] === 0 && !form.failure}
        onPress={form.submit}
      />
    </>
  )
  return (
    <Page footer={footer}>
      <Preview kind={kind} audience={to} />
      <SendTimeField control={control} zone={zone} />
      <ChoiceField
        control={control}
        name="to"
        label="To"
        options={options}
        hint={later && `${count} now. Who gets it is worked out when it goes.`}
      />
      <CountedField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Your own words, for the top of the mail"
        limit={MAILING_NOTE_LENGTH}
        multiline
      />
    </Page>
  )
}

export default function NewMailingScreen({ route: { params } }) {
  const query = useMailings()
  if (query.data && !query.data.blocked) return <MailingForm params={params} {...query.data} />
  return (
    <Page>
      <Loaded query={query} what="the mails">
        {MailBlocked}
      </Loaded>
      {params.news && <AnnounceToo news={params.news} since={params.since} />}
    </Page>
  )
}
