// An image from the server, which gives it only to those who send their token.
import { Image } from 'expo-image'
import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '../../components/Icon.jsx'
import { COLOR, RADIUS } from '../../constants/tokens.js'
import { useSession } from '../../context/SessionContext.jsx'

/** One that failed to load is tried again when `refreshedAt` changes. */
export default function GalleryImage({ path, refreshedAt, style, ...props }) {
  const { api } = useSession()
  const [failedAt, setFailedAt] = useState(null)
  // A new source object would be downloaded again.
  const source = useMemo(() => ({ uri: api.serverUrl + path, headers: api.headers }), [api, path])
  return (
    <View style={[styles.frame, style]}>
      {failedAt === refreshedAt ? (
        <View accessible aria-label="The photo could not be loaded">
          <Icon name="cloud-off" size={24} color={COLOR.secondary} />
        </View>
      ) : (
        <Image source={source} onError={() => setFailedAt(refreshedAt)} style={StyleSheet.absoluteFill} {...props} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    backgroundColor: COLOR.border,
  },
})
