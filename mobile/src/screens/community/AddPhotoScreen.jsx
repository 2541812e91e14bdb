// Takes or picks a photo, shrinks it and posts it with an optional caption.
import { Image } from 'expo-image'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { CAPTION_LENGTH, photoSchema } from '@organizer/shared/schemas/gallery.js'
import Callout from '../../components/Callout.jsx'
import Card from '../../components/Card.jsx'
import CountedField from '../../components/CountedField.jsx'
import MainButton from '../../components/MainButton.jsx'
import MenuRow from '../../components/MenuRow.jsx'
import Page from '../../components/Page.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { COLOR, RADIUS, SPACE } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'
import { useAction } from '../../hooks/useAction.js'
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js'
import { useSchemaForm } from '../../hooks/useSchemaForm.js'
import { useUploads } from '../../hooks/community/useUploads.js'
import { pickFromLibrary, shrinkPhoto } from '../../services/photoSource.js'
import PhotoCamera from './PhotoCamera.jsx'

export default function AddPhotoScreen({ navigation }) {
  const { event } = useEvent()
  const { post } = useUploads()
  const [{ uri, shooting, refusal }, setSource] = useState({})
  const form = useSchemaForm({
    schema: photoSchema,
    defaultValues: { caption: '' },
    async onValid({ caption }) {
      await post({ eventId: event.id, uri, caption })
      leave(() => navigation.goBack())
    },
  })
  const leave = useLeaveGuard(form.formState.isDirty || Boolean(uri))

  async function prepare(find) {
    try {
      const found = await find()
      if (found) setSource({ uri: (await shrinkPhoto(found)).uri })
    } catch (error) {
      setSource({ refusal: error.message })
    }
  }
  const library = useAction(() => prepare(pickFromLibrary))

  if (shooting)
    return <PhotoCamera onPhoto={(taken) => prepare(() => ({ uri: taken }))} onCancel={() => setSource({})} />

  if (!uri) {
    return (
      <Page>
        <Card>
          <MenuRow
            icon="camera"
            label="Take a photo"
            detail="With the camera"
            onPress={() => setSource({ shooting: true })}
          />
          <MenuRow
            icon="image"
            tone="pink"
            label="Choose from the library"
            detail="JPEG, PNG or HEIC, up to 15 MB"
            {...library}
          />
        </Card>
        <Callout tone="red" text={refusal} />
        <Callout
          tone="grey"
          icon="lock"
          text="Only this event’s team and attendees see the photo. Its location data is removed."
        />
      </Page>
    )
  }

  const footer = (
    <>
      <Callout tone="red" text={form.failure} />
      <MainButton label="Post photo" icon="upload" busy={form.busy} onPress={form.submit} />
    </>
  )
  return (
    <Page footer={footer}>
      <View>
        <Image
          source={uri}
          accessible
          accessibilityLabel="The chosen photo"
          contentFit="contain"
          cachePolicy="none"
          style={styles.preview}
        />
        <SoftButton label="Change" name="Change photo" onPress={() => setSource({})} style={styles.change} />
      </View>
      <CountedField control={form.control} name="caption" label="Caption (optional)" limit={CAPTION_LENGTH} multiline />
    </Page>
  )
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 4 / 3, borderRadius: RADIUS.lg, backgroundColor: COLOR.card },
  change: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
})
