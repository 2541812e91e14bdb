// A viewfinder that takes one photo, or says why the camera cannot be used.
import { CameraView } from 'expo-camera'
import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import BlankSlate from '../../components/BlankSlate.jsx'
import Frame from '../../components/Frame.jsx'
import IconButton from '../../components/IconButton.jsx'
import MainButton from '../../components/MainButton.jsx'
import Page from '../../components/Page.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { COLOR, RADIUS, SPACE } from '../../constants/tokens.js'
import { useAction } from '../../hooks/useAction.js'
import { useCameraAccess } from '../../hooks/door/useCameraAccess.js'

/** `onPhoto` gets the address of the photo's file. */
export default function PhotoCamera({ onPhoto, onCancel }) {
  const { granted, trouble, onMountError } = useCameraAccess()
  const camera = useRef(null)
  const [ready, setReady] = useState(false)
  const [facing, setFacing] = useState('back')
  const shutter = useAction(async () => onPhoto((await camera.current.takePictureAsync()).uri))
  const cancel = <SoftButton label="Close the camera" tone="grey" onPress={onCancel} />

  if (trouble) {
    return (
      <Page>
        <BlankSlate
          icon="camera-off"
          tone="amber"
          title={trouble.title}
          text={`${trouble.text} You can still use the library.`}
        >
          {trouble.remedy && <SoftButton {...trouble.remedy} />}
          {cancel}
        </BlankSlate>
      </Page>
    )
  }

  const footer = (
    <>
      <MainButton label="Take photo" icon="camera" disabled={!ready} {...shutter} />
      {cancel}
    </>
  )
  return (
    <Frame footer={footer}>
      <View style={styles.finder}>
        {granted && (
          <CameraView
            ref={camera}
            facing={facing}
            responsiveOrientationWhenOrientationLocked
            onCameraReady={() => setReady(true)}
            onMountError={onMountError}
            style={StyleSheet.absoluteFill}
          />
        )}
        <IconButton
          icon="refresh-ccw"
          label="Switch camera"
          color={COLOR.onAccent}
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          style={styles.flip}
        />
      </View>
    </Frame>
  )
}

const styles = StyleSheet.create({
  finder: {
    flex: 1,
    margin: SPACE.md,
    marginBottom: 0,
    borderRadius: RADIUS.xl,
    overflow: 'hidden',
    backgroundColor: COLOR.black,
  },
  flip: { position: 'absolute', top: SPACE.snug, right: SPACE.snug, backgroundColor: COLOR.veil },
})
