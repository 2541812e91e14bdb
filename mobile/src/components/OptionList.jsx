// A full-screen list to choose one option from, searchable when it is long.
import { useMemo, useState } from 'react'
import { FlatList, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { fold, hasWords, searchWords } from '@organizer/shared/text.js'
import { COLOR, SIZE, SPACE } from '../constants/tokens.js'
import BlankSlate from './BlankSlate.jsx'
import Copy from './Copy.jsx'
import Icon from './Icon.jsx'
import IconButton from './IconButton.jsx'
import Row from './Row.jsx'
import SearchBox from './SearchBox.jsx'
import Tap from './Tap.jsx'

const SEARCH_FROM = 20

// The option's own value comes first (`de`), then a whole word (`uk`), then names that start with the query.
function matching(rows, query) {
  const words = searchWords(query)
  const typed = words.join(' ')
  const rank = ({ key, text }) =>
    [key === typed, ` ${text} `.includes(` ${typed} `), text.startsWith(typed), true].indexOf(true)
  if (!typed) return rows
  return rows.filter((row) => hasWords(row.text, words)).sort((a, b) => rank(a) - rank(b))
}

/** Options are `{ value, label, detail, keywords }`. */
export default function OptionList({ title, options, value, onChoose, onClose }) {
  const [query, setQuery] = useState('')
  const { top, bottom } = useSafeAreaInsets()
  const rows = useMemo(
    () =>
      options.map((option) => ({
        ...option,
        key: fold(String(option.value)),
        text: fold([option.label, option.detail, option.keywords].join(' ')),
      })),
    [options],
  )
  const shown = matching(rows, query)

  const renderOption = ({ item }) => (
    <Tap
      label={item.label}
      aria-selected={item.value === value}
      onPress={() => onChoose(item.value)}
      style={styles.option}
    >
      <View style={styles.words}>
        <Copy variant="input">{item.label}</Copy>
        {item.detail && (
          <Copy variant="small" quiet>
            {item.detail}
          </Copy>
        )}
      </View>
      {item.value === value && <Icon name="check" color={COLOR.indigo} />}
    </Tap>
  )

  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: top }]}>
        <View style={styles.head}>
          <Row spread>
            <Copy variant="title" role="heading">
              {title}
            </Copy>
            <IconButton icon="x" label="Close" onPress={onClose} />
          </Row>
          {options.length >= SEARCH_FROM && (
            <SearchBox
              label="Search"
              value={query}
              onChangeText={setQuery}
              autoFocus
              onSubmitEditing={() => query && shown[0] && onChoose(shown[0].value)}
            />
          )}
        </View>
        <FlatList
          data={shown}
          renderItem={renderOption}
          initialNumToRender={SEARCH_FROM}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: bottom }}
          ListEmptyComponent={<BlankSlate icon="search" title="Nothing matches" text="Try another spelling." />}
        />
      </KeyboardAvoidingView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, width: '100%', maxWidth: SIZE.column, alignSelf: 'center', backgroundColor: COLOR.card },
  head: { padding: SPACE.md, paddingTop: SPACE.sm, gap: SPACE.sm },
  option: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: COLOR.border,
  },
  words: { flex: 1 },
})
