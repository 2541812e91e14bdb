// Questions that need an answer before something happens.
import { createContext, useCallback, useContext, useEffect, useState } from 'react'
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native'
import { Dialog } from 'react-native-paper'
import Copy from '../components/Copy.jsx'
import Row from '../components/Row.jsx'
import SoftButton from '../components/SoftButton.jsx'
import { RADIUS, SPACE } from '../constants/tokens.js'
import { holdUpdate } from '../services/updateHolds.js'

const ConfirmContext = createContext(null)

/**
 * Gives `confirm({ title, text, yes, no, other, danger })`, where `yes`, `no` and `other` label the buttons.
 * It resolves with true for `yes`, `'other'` for `other`, and false for `no`, a tap outside or a newer question.
 */
export const useConfirm = () => useContext(ConfirmContext)

export default function ConfirmProvider({ children }) {
  const [question, setQuestion] = useState(null)
  useEffect(() => (question ? holdUpdate() : undefined), [question])
  const confirm = useCallback((asked) => {
    Keyboard.dismiss()
    return new Promise((resolve) =>
      setQuestion((open) => {
        open?.resolve(false)
        return { ...asked, resolve }
      }),
    )
  }, [])
  const answer = (value) => () => {
    setQuestion(null)
    question.resolve(value)
  }
  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <Dialog visible onDismiss={answer(false)} style={styles.dialog}>
          <View role="alertdialog" aria-label={question.title} style={styles.content}>
            <ScrollView contentContainerStyle={styles.words}>
              <Copy variant="title" role="heading">
                {question.title}
              </Copy>
              {question.text && <Copy quiet>{question.text}</Copy>}
            </ScrollView>
            <Row wrap>
              <SoftButton label={question.no ?? 'Cancel'} tone="grey" onPress={answer(false)} style={styles.answer} />
              {question.other && (
                <SoftButton label={question.other} tone="grey" onPress={answer('other')} style={styles.answer} />
              )}
              <SoftButton
                label={question.yes}
                tone={question.danger ? 'red' : 'indigo'}
                onPress={answer(true)}
                style={styles.answer}
              />
            </Row>
          </View>
        </Dialog>
      )}
    </ConfirmContext>
  )
}

const styles = StyleSheet.create({
  dialog: { borderRadius: RADIUS.xl, width: '88%', maxWidth: 420, maxHeight: '85%', alignSelf: 'center' },
  content: { flexShrink: 1, padding: SPACE.lg, paddingTop: 0, gap: SPACE.lg },
  words: { gap: SPACE.sm },
  answer: { flexGrow: 1 },
})
