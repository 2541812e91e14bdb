// One comment, which its author can delete and an Owner or Admin can hide.
import { StyleSheet, View } from 'react-native'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import IconButton from '../../components/IconButton.jsx'
import Row from '../../components/Row.jsx'
import Tag from '../../components/Tag.jsx'
import { COLOR, SPACE } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useCommentActions } from '../../hooks/community/usePhotoActions.js'
import Byline from './Byline.jsx'

export default function CommentCard({ comment }) {
  const { may } = useEvent()
  const { hide, remove } = useCommentActions(comment)
  const { authorName, authorKind, createdAt, text, hidden, mine } = comment
  const button = (verb, icon, { busy, onPress }) => (
    <IconButton
      icon={icon}
      label={`${verb} comment by ${authorName}`}
      color={COLOR.secondary}
      disabled={busy}
      onPress={onPress}
    />
  )
  return (
    <Card style={styles.card}>
      <Row gap={0} style={styles.head}>
        <Byline name={authorName} kind={authorKind} at={createdAt} />
        {may('moderateGallery') && (hidden ? button('Show', 'eye', hide) : button('Hide', 'eye-off', hide))}
        {mine && button('Delete', 'trash-2', remove)}
      </Row>
      <Copy quiet={hidden}>{text}</Copy>
      {hidden && (
        <View style={styles.mark}>
          <Tag label="Hidden" icon="eye-off" tone="amber" />
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingVertical: SPACE.snug },
  head: { marginRight: -SPACE.sm },
  mark: { alignSelf: 'flex-start' },
})
