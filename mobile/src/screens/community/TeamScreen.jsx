// The event's members and invites. Only an Owner changes them.
import { useState } from 'react'
import { counted } from '@organizer/shared/text.js'
import Callout from '../../components/Callout.jsx'
import Loaded from '../../components/Loaded.jsx'
import MainButton from '../../components/MainButton.jsx'
import Page from '../../components/Page.jsx'
import RefreshFailure from '../../components/RefreshFailure.jsx'
import Section from '../../components/Section.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useTeam } from '../../queries/team.js'
import EndedNote from './EndedNote.jsx'
import MemberCard from './MemberCard.jsx'
import SignInQr from './SignInQr.jsx'

const GROUPS = { active: 'Members', invited: 'Invites', removed: 'No longer on the team' }

export default function TeamScreen({ navigation }) {
  const { event, ended, may } = useEvent()
  const query = useTeam()
  const [openId, setOpenId] = useState(null)
  const manages = may('manageTeam') && !ended

  function renderGroup([state, title], everyone) {
    const members = everyone.filter((member) => member.state === state)
    if (members.length === 0) return null
    return (
      <Section key={state} title={title} note={counted(members.length, 'person', 'people')}>
        {members.map((member) => (
          <MemberCard
            key={member.id}
            member={member}
            members={everyone}
            open={member.id === openId}
            onToggle={manages && (() => setOpenId(member.id === openId ? null : member.id))}
          />
        ))}
      </Section>
    )
  }

  const invite = () => navigation.navigate('Invite', { eventId: event.id })
  return (
    <Page
      onRefresh={query.refetch}
      footer={manages && <MainButton label="Invite people" icon="user-plus" onPress={invite} />}
    >
      <EndedNote text="Its team can no longer be changed." />
      {!ended && !manages && <Callout tone="grey" text="Only an Owner can invite people or change their roles." />}
      <RefreshFailure query={query} />
      {!ended && query.data && <SignInQr url={query.data.appUrl} />}
      <Loaded query={query} what="the team">
        {({ members }) => Object.entries(GROUPS).map((group) => renderGroup(group, members))}
      </Loaded>
    </Page>
  )
}
