// E-mails attendees their personal links. After a change of plan it opens with a ready `note` and an announcement's `draft`.
import { NOTE_LENGTH } from '@organizer/shared/schemas/links.js'
import BlankSlate from '../../components/BlankSlate.jsx'
import Callout from '../../components/Callout.jsx'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import CountedField from '../../components/CountedField.jsx'
import IconTile from '../../components/IconTile.jsx'
import Loaded from '../../components/Loaded.jsx'
import MainButton from '../../components/MainButton.jsx'
import MenuRow from '../../components/MenuRow.jsx'
import Page from '../../components/Page.jsx'
import RefreshFailure from '../../components/RefreshFailure.jsx'
import Row from '../../components/Row.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useLinkMails } from '../../hooks/links/useLinkMails.js'
import MailProgress from './MailProgress.jsx'

function MailSummary({ addresses }) {
  const { format } = useEvent()
  return (
    <Card>
      <Row gap={12}>
        <IconTile icon="mail" gradient={format.gradient} size={44} />
        <Copy variant="section" role="heading">{`Send everyone their ${format.mail.item}`}</Copy>
      </Row>
      <Copy variant="small" quiet>
        {`One mail per address, ${addresses.toLocaleString()} in all. It says: “${format.mail.lead}”`}
      </Copy>
    </Card>
  )
}

function SendButtons({ form, sendTo, unsent }) {
  const button = (to) => ({ busy: form.busy && form.watch('to') === to, onPress: () => sendTo(to) })
  return (
    <>
      <Callout tone="red" text={form.failure} />
      <MainButton label="E-mail everyone" icon="send" disabled={form.busy} {...button('all')} />
      <SoftButton label="E-mail those not yet sent" disabled={form.busy || unsent === 0} {...button('unsent')} />
    </>
  )
}

export default function LinkMailsScreen({ navigation, route }) {
  const { eventId, note, draft } = route.params
  const { format } = useEvent()
  const { progress, form, sendTo } = useLinkMails(note)
  const canSend = progress.data?.addresses > 0 && !progress.data.blocked

  const drawCounts = (counts) =>
    counts.addresses + counts.withoutEmail === 0 ? (
      <BlankSlate
        icon="mail"
        title="Nobody to e-mail yet"
        text={`Once there are tickets, send everyone their ${format.words.link} from here.`}
      >
        <SoftButton label="Import a list" icon="upload" onPress={() => navigation.replace('Import', { eventId })} />
      </BlankSlate>
    ) : (
      <>
        <MailSummary addresses={counts.addresses} />
        <MailProgress counts={counts} />
      </>
    )

  return (
    <Page footer={canSend && <SendButtons form={form} sendTo={sendTo} unsent={progress.data.unsent} />}>
      <RefreshFailure query={progress} />
      {progress.data?.blocked && (
        <Callout
          tone="amber"
          title="Links cannot be e-mailed yet"
          text={`${progress.data.blocked.message} Meanwhile, each link is in the exported list.`}
        />
      )}
      <Loaded query={progress} what="the mails">
        {drawCounts}
      </Loaded>
      {canSend && (
        <CountedField
          control={form.control}
          name="note"
          label="Note (optional)"
          placeholder="Your own words, for the top of the mail"
          limit={NOTE_LENGTH}
          multiline
        />
      )}
      {draft && (
        <Card>
          <MenuRow
            icon="bell"
            label="Announce it too"
            detail="The announcement is ready to send"
            onPress={() => navigation.navigate('Compose', { eventId, draft })}
          />
        </Card>
      )}
    </Page>
  )
}
