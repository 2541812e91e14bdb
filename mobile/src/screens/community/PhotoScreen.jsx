// One photo with its likes and its thread of comments.
import { useRef } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { COMMENT_LENGTH } from '@organizer/shared/schemas/gallery.js'
import { counted } from '@organizer/shared/text.js'
import BlankSlate from '../../components/BlankSlate.jsx'
import Callout from '../../components/Callout.jsx'
import CountedField from '../../components/CountedField.jsx'
import Frame from '../../components/Frame.jsx'
import Loaded from '../../components/Loaded.jsx'
import Page from '../../components/Page.jsx'
import PullToRefresh from '../../components/PullToRefresh.jsx'
import RefreshFailure from '../../components/RefreshFailure.jsx'
import Row from '../../components/Row.jsx'
import Section from '../../components/Section.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { SIZE, SPACE, TYPE } from '../../constants/tokens.js'
import { useCommentForm, usePhotoActions } from '../../hooks/community/usePhotoActions.js'
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js'
import { usePhoto } from '../../queries/gallery.js'
import CommentCard from './CommentCard.jsx'
import PhotoDetail from './PhotoDetail.jsx'

const renderComment = ({ item }) => <CommentCard comment={item} />

function Thread({ query, navigation }) {
  const photo = query.data
  const list = useRef(null)
  const followsEnd = useRef(false)
  const form = useCommentForm(photo.id, () => (followsEnd.current = true))
  const leave = useLeaveGuard(form.formState.isDirty)

  // The user's own comment is brought into view, once it has been laid out.
  function followEnd(_width, height) {
    if (followsEnd.current) list.current.scrollToOffset({ offset: height })
    followsEnd.current = false
  }

  const header = (
    <View style={styles.header}>
      <RefreshFailure query={query} />
      <PhotoDetail photo={photo} refreshedAt={query.dataUpdatedAt} onRemoved={() => leave(() => navigation.goBack())} />
      <Section
        title="Comments"
        note={photo.comments.length > 0 ? counted(photo.comments.length, 'comment') : 'None yet'}
      />
    </View>
  )
  const footer = (
    <>
      <Callout tone="red" text={form.failure} />
      <Row style={styles.composer}>
        <CountedField
          control={form.control}
          name="text"
          label="Add a comment"
          limit={COMMENT_LENGTH}
          enterKeyHint="send"
          onSubmitEditing={form.submit}
          style={styles.field}
        />
        <SoftButton label="Post" name="Post comment" busy={form.busy} onPress={form.submit} style={styles.post} />
      </Row>
    </>
  )
  return (
    <Frame footer={footer}>
      <FlatList
        ref={list}
        data={photo.comments}
        renderItem={renderComment}
        ListHeaderComponent={header}
        onContentSizeChange={followEnd}
        keyboardShouldPersistTaps="handled"
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        contentContainerStyle={styles.thread}
      />
    </Frame>
  )
}

// A photo that was hidden while its author had it open is still theirs to delete.
function DeleteOwn({ photo, onRemoved }) {
  const { remove } = usePhotoActions(photo, onRemoved)
  return <SoftButton label="Delete photo" icon="trash-2" tone="red" {...remove} />
}

export default function PhotoScreen({ navigation, route }) {
  const query = usePhoto(route.params.photoId)
  const gone = query.error?.status === 404
  if (query.data && !gone) return <Thread query={query} navigation={navigation} />
  return (
    <Page>
      {gone ? (
        <BlankSlate icon="image" tone="grey" title="This photo is no longer here" text="It was deleted or hidden.">
          <SoftButton label="Back to the gallery" onPress={() => navigation.goBack()} />
          {query.data?.mine && <DeleteOwn photo={query.data} onRemoved={() => navigation.goBack()} />}
        </BlankSlate>
      ) : (
        <Loaded query={query} what="the photo" />
      )}
    </Page>
  )
}

const styles = StyleSheet.create({
  thread: { padding: SPACE.md, gap: SPACE.sm },
  header: { gap: SPACE.snug },
  composer: { alignItems: 'flex-start' },
  field: { flex: 1 },
  // Level with the input, under the field's label.
  post: { minHeight: SIZE.control, marginTop: TYPE.label.lineHeight + SPACE.close },
})
