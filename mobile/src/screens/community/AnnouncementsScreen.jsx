// The event's sent and scheduled announcements.
import { FlatList, StyleSheet } from 'react-native'
import BlankSlate from '../../components/BlankSlate.jsx'
import Frame from '../../components/Frame.jsx'
import Loaded from '../../components/Loaded.jsx'
import MainButton from '../../components/MainButton.jsx'
import PullToRefresh from '../../components/PullToRefresh.jsx'
import RefreshFailure from '../../components/RefreshFailure.jsx'
import { SPACE } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useAnnouncements } from '../../queries/announcements.js'
import AnnouncementCard from './AnnouncementCard.jsx'
import EndedNote from './EndedNote.jsx'
import SenderNote from './SenderNote.jsx'

export default function AnnouncementsScreen({ navigation }) {
  const { event, ended } = useEvent()
  const query = useAnnouncements()
  const compose = (announcementId) => navigation.navigate('Compose', { eventId: event.id, announcementId })

  const header = (
    <>
      <EndedNote text="Nothing new can be sent. What is already scheduled still goes out." />
      <RefreshFailure query={query} />
      <SenderNote query={query} />
    </>
  )
  const empty = (
    <Loaded query={query} what="the announcements">
      {() => (
        <BlankSlate
          icon="bell"
          title={ended ? 'No announcements' : 'No announcements yet'}
          text={!ended && 'Tell attendees about a session, a speaker or a change of plan, now or at a set time.'}
        />
      )}
    </Loaded>
  )
  return (
    <Frame footer={!ended && <MainButton label="Compose" icon="edit-3" onPress={() => compose()} />}>
      <FlatList
        data={query.data?.announcements}
        renderItem={({ item }) => <AnnouncementCard announcement={item} onEdit={() => compose(item.id)} />}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={empty}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        contentContainerStyle={styles.list}
      />
    </Frame>
  )
}

const styles = StyleSheet.create({
  list: { padding: SPACE.md, gap: SPACE.snug },
  header: { gap: SPACE.snug },
})
