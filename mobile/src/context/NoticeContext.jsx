// Brief notices below the header.
import { createContext, useCallback, useContext, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { RADIUS, SIZE } from '../constants/tokens.js'

const NoticeContext = createContext(null)
const BASE_MS = 2500
const MS_PER_CHARACTER = 40

/** Gives `notify(text)`. */
export const useNotice = () => useContext(NoticeContext)

export default function NoticeProvider({ children }) {
  const { top } = useSafeAreaInsets()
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
          wrapperStyle={[styles.place, { top: top + SIZE.control }]}
        >
          {notice.text}
        </Snackbar>
      )}
    </NoticeContext>
  )
}

const styles = StyleSheet.create({
  // At the foot it would cover the scanner's verdict and the main button.
  place: { bottom: 'auto', maxWidth: SIZE.column, alignSelf: 'center' },
  notice: { borderRadius: RADIUS.lg, pointerEvents: 'none' },
})
