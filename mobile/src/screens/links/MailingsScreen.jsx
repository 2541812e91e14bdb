// An event's mails: what its timeline offers, and every mailing so far. After a change of plan it has `news` and `since`.
import { counted, formatCount } from '@organizer/shared/text.js'
import { formatWhen } from '@organizer/shared/times.js'
import BlankSlate from '../../components/BlankSlate.jsx'
import Callout from '../../components/Callout.jsx'
import Card from '../../components/Card.jsx'
import Loaded from '../../components/Loaded.jsx'
import MainButton from '../../components/MainButton.jsx'
import MenuRow from '../../components/MenuRow.jsx'
import Page from '../../components/Page.jsx'
import RefreshFailure from '../../components/RefreshFailure.jsx'
import Section from '../../components/Section.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useNow } from '../../hooks/useNow.js'
import { useMailings } from '../../queries/mailings.js'
import { audienceLabels, mailOffers } from '../../utils/links/mailOffers.js'
import AnnounceToo from './AnnounceToo.jsx'
import MailBlocked from './MailBlocked.jsx'
import MailingCard from './MailingCard.jsx'

const OFFER_TONES = { reminder: 'indigo', started: 'cyan', follow_up: 'green' }

function Offers({ mailings, write }) {
  const { event, format, zone } = useEvent()
  const now = useNow()
  const offers = mailOffers({ event, mailings, now })
  if (offers.length === 0) return null
  return (
    <Section title="Suggestions" note="None goes unless you ask">
      <Card>
        {offers.map(({ kind, icon, label, to, at }) => (
          <MenuRow
            key={kind}
            icon={icon}
            tone={OFFER_TONES[kind]}
            label={label}
            detail={`${audienceLabels(format)[to]} · ${at ? formatWhen(at, zone, now) : 'now'}`}
            onPress={() => write({ offer: kind })}
          />
        ))}
      </Card>
    </Section>
  )
}

function mainAction({ all, unsent }) {
  if (unsent === 0) return { label: 'Write a mail', to: 'all' }
  if (unsent === all) return { label: 'E-mail everyone', to: 'all' }
  return { label: `E-mail ${formatCount(unsent)} not yet sent`, to: 'unsent' }
}

export default function MailingsScreen({ navigation, route }) {
  const { eventId, news, since } = route.params
  const { format, ended } = useEvent()
  const query = useMailings()
  const { audiences, blocked } = query.data ?? {}
  const mayWrite = audiences && !blocked && !ended
  const write = (params) => navigation.navigate('NewMailing', { eventId, ...params })
  const main = mayWrite && audiences.all > 0 && mainAction(audiences)

  const draw = ({ mailings, withoutEmail }) =>
    audiences.all + withoutEmail + mailings.length === 0 ? (
      <BlankSlate
        icon="mail"
        title="Nobody to e-mail yet"
        text={`Once there are tickets, send everyone their ${format.words.link} from here.`}
      >
        <SoftButton label="Import a list" icon="upload" onPress={() => navigation.replace('Import', { eventId })} />
      </BlankSlate>
    ) : (
      <>
        {news && <AnnounceToo news={news} since={since} />}
        {mayWrite && <Offers mailings={mailings} write={write} />}
        {withoutEmail > 0 && (
          <Callout
            icon="user-x"
            title={`${counted(withoutEmail, 'ticket has', 'tickets have')} no e-mail address`}
            text="Open the attendee under Check-in, to add an address or share their link another way."
          />
        )}
        <Section title="Mailings" note={counted(audiences.all, 'address', 'addresses')}>
          {mailings.map((mailing) => (
            <MailingCard key={mailing.id} mailing={mailing} />
          ))}
          {mailings.length === 0 && (
            <BlankSlate
              icon="mail"
              title="No mailings yet"
              text={`Start by sending everyone their ${format.words.link}. Each mailing shows here with its counts.`}
            />
          )}
        </Section>
      </>
    )

  return (
    <Page footer={main && <MainButton label={main.label} icon="send" onPress={() => write({ to: main.to })} />}>
      <RefreshFailure query={query} />
      <MailBlocked blocked={blocked} />
      <Loaded query={query} what="the mails">
        {draw}
      </Loaded>
    </Page>
  )
}
