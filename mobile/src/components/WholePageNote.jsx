// A BlankSlate that stands in for the whole app.
import { ScrollView, StyleSheet } from 'react-native'
import { COLOR, SIZE, SPACE } from '../constants/tokens.js'
import BlankSlate from './BlankSlate.jsx'

export default function WholePageNote(props) {
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.column}>
      <BlankSlate {...props} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  page: { backgroundColor: COLOR.page },
  column: { flexGrow: 1, justifyContent: 'center', alignSelf: 'center', maxWidth: SIZE.column, padding: SPACE.md },
})
