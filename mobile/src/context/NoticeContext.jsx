// Brief notices at the foot of the screen.
import { createContext, useCallback, useContext, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { RADIUS, SIZE } from '../constants/tokens.js'

const NoticeContext = createContext(null)
const BASE_MS = 2500
const MS_PER_CHARACTER = 40

/** Gives `notify(text)`. */
export const useNotice = () => useContext(NoticeContext)

export default function NoticeProvider({ children }) {
  const [notice, setNotice] = useState(null)
  const notify = useCallback((text) => setNotice((last) => ({ text, key: (last?.key ?? 0) + 1 })), [])
  return (
    <NoticeContext value={notify}>
      {children}
      {notice && (
        <Snackbar
          key={notice.key}
          visible
          duration={BASE_MS + notice.text.length * MS_PER_CHARACTER}
          onDismiss={() => setNotice(null)}
          style={styles.notice}
          wrapperStyle={styles.place}
        >
          {notice.text}
        </Snackbar>
      )}
    </NoticeContext>
  )
}

const styles = StyleSheet.create({
  // Above the tabs and a footer's button, and never in a finger's way.
  place: { bottom: 2.5 * SIZE.control, maxWidth: SIZE.column, alignSelf: 'center' },
  notice: { borderRadius: RADIUS.lg, pointerEvents: 'none' },
})
