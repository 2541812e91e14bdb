// The head of a photo's screen: the image, its caption, its likes and what can be done with it.
import { clamp } from 'es-toolkit'
import { StyleSheet } from 'react-native'
import { counted } from '@organizer/shared/text.js'
import Callout from '../../components/Callout.jsx'
import Copy from '../../components/Copy.jsx'
import Row from '../../components/Row.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { RADIUS, SPACE } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'
import { usePhotoActions } from '../../hooks/community/usePhotoActions.js'
import Byline from './Byline.jsx'
import GalleryImage from './GalleryImage.jsx'

// A very tall or wide photo is shown whole inside these shapes.
const TALLEST = 3 / 4
const WIDEST = 3

export default function PhotoDetail({ photo, refreshedAt, onRemoved }) {
  const { may } = useEvent()
  const { like, hide, remove } = usePhotoActions(photo, onRemoved)
  const { uploaderName, caption, liked, hidden } = photo
  return (
    <>
      {hidden && <Callout tone="amber" icon="eye-off" text="This photo is hidden. Only Owners and Admins see it." />}
      <GalleryImage
        path={photo.url}
        refreshedAt={refreshedAt}
        accessible
        accessibilityLabel={`Photo by ${uploaderName}`}
        contentFit="contain"
        style={[styles.image, { aspectRatio: clamp(photo.width / photo.height, TALLEST, WIDEST) }]}
      />
      <Row>
        <Byline name={uploaderName} kind={photo.uploaderKind} at={photo.createdAt} />
        <Copy variant="label">{counted(photo.likeCount, 'like')}</Copy>
      </Row>
      {caption && <Copy>{caption}</Copy>}
      <Row wrap>
        <SoftButton
          label={liked ? 'Unlike' : 'Like'}
          icon="heart"
          tone={liked ? 'pink' : 'indigo'}
          style={styles.action}
          {...like}
        />
        {may('moderateGallery') && (
          <SoftButton
            label={hidden ? 'Show' : 'Hide'}
            name={hidden ? 'Show photo' : 'Hide photo'}
            icon={hidden ? 'eye' : 'eye-off'}
            tone="grey"
            style={styles.action}
            {...hide}
          />
        )}
        {photo.mine && (
          <SoftButton label="Delete" name="Delete photo" icon="trash-2" tone="red" style={styles.action} {...remove} />
        )}
      </Row>
    </>
  )
}

const styles = StyleSheet.create({
  image: { borderRadius: RADIUS.lg },
  action: { flexGrow: 1, paddingHorizontal: SPACE.snug },
})
