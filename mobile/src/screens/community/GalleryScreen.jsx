// The event's photos as a grid, newest first, under those that have not reached the server.
import { useRef } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { counted } from '@organizer/shared/text.js'
import BlankSlate from '../../components/BlankSlate.jsx'
import Frame from '../../components/Frame.jsx'
import Loaded from '../../components/Loaded.jsx'
import MainButton from '../../components/MainButton.jsx'
import PullToRefresh from '../../components/PullToRefresh.jsx'
import RefreshFailure from '../../components/RefreshFailure.jsx'
import Row from '../../components/Row.jsx'
import Shimmer from '../../components/Shimmer.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import Tag from '../../components/Tag.jsx'
import Tap from '../../components/Tap.jsx'
import { SIZE, SPACE } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useUploads } from '../../hooks/community/useUploads.js'
import { useGallery } from '../../queries/gallery.js'
import GalleryImage from './GalleryImage.jsx'
import UploadCard from './UploadCard.jsx'

const COLUMNS = 3
const GUTTER = SPACE.xs / 2

function Tile({ photo, refreshedAt, onPress }) {
  const { uploaderName, caption, likeCount, commentCount, hidden } = photo
  const facts = [caption, counted(likeCount, 'like'), counted(commentCount, 'comment'), hidden && 'hidden']
  return (
    <Tap
      label={[`Photo by ${uploaderName}`, ...facts.filter(Boolean)].join(', ')}
      onPress={onPress}
      style={styles.tile}
    >
      <GalleryImage
        path={photo.thumbnailUrl}
        refreshedAt={refreshedAt}
        style={[styles.image, hidden && styles.faded]}
      />
      <Row wrap gap={GUTTER} style={styles.marks}>
        {hidden && <Tag label="Hidden" icon="eye-off" tone="amber" />}
        {!hidden && likeCount > 0 && <Tag label={String(likeCount)} icon="heart" tone="pink" />}
      </Row>
    </Tap>
  )
}

function MorePhotos({ query }) {
  if (!query.hasNextPage) return null
  return (
    <View style={styles.more}>
      {query.isFetching ? (
        <Shimmer rows={1} height={SIZE.target} />
      ) : (
        <SoftButton label="Load more photos" onPress={() => query.fetchNextPage()} />
      )}
    </View>
  )
}

export default function GalleryScreen({ navigation }) {
  const eventId = useEvent().event.id
  const query = useGallery()
  const { uploads, send, discard } = useUploads()
  const waiting = uploads.filter((upload) => upload.eventId === eventId)
  const grid = useRef(null)

  function addPhoto() {
    navigation.navigate('AddPhoto', { eventId })
    // The upload will show at the top.
    grid.current.scrollToOffset({ offset: 0, animated: false })
  }

  const header = (
    <View style={styles.header}>
      {waiting.map((upload) => (
        <UploadCard key={upload.uploadId} upload={upload} onRetry={send} onDiscard={discard} />
      ))}
      <RefreshFailure query={query} />
    </View>
  )
  const empty = (
    <Loaded query={query} what="the gallery">
      {() =>
        waiting.length === 0 && (
          <BlankSlate
            icon="image"
            title="No photos yet"
            text="Only this event’s team and attendees see what you post."
          />
        )
      }
    </Loaded>
  )
  const renderTile = ({ item }) => (
    <Tile
      photo={item}
      refreshedAt={query.dataUpdatedAt}
      onPress={() => navigation.navigate('Photo', { eventId, photoId: item.id })}
    />
  )

  return (
    <Frame footer={<MainButton label="Add Photo" icon="camera" onPress={addPhoto} />}>
      <FlatList
        ref={grid}
        data={query.data}
        renderItem={renderTile}
        numColumns={COLUMNS}
        windowSize={5}
        onEndReached={() => query.hasNextPage && !query.isFetching && !query.error && query.fetchNextPage()}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        contentContainerStyle={styles.grid}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        ListFooterComponent={<MorePhotos query={query} />}
      />
    </Frame>
  )
}

const styles = StyleSheet.create({
  grid: { padding: SPACE.md - GUTTER, paddingTop: SPACE.sm },
  header: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingVertical: SPACE.xs },
  tile: { width: `${100 / COLUMNS}%`, padding: GUTTER },
  image: { aspectRatio: 1 },
  faded: { opacity: 0.4 },
  marks: { position: 'absolute', left: SPACE.sm, right: SPACE.xs, bottom: SPACE.sm },
  more: { marginTop: SPACE.sm },
})
