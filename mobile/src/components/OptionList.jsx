// A full-screen list to choose one option from, searchable when it is long.
import { useMemo, useState } from 'react'
import { FlatList, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { COLOR, SIZE, SPACE } from '../constants/tokens.js'
import { optionSearch } from '../utils/optionSearch.js'
import BlankSlate from './BlankSlate.jsx'
import Copy from './Copy.jsx'
import Icon from './Icon.jsx'
import IconButton from './IconButton.jsx'
import Row from './Row.jsx'
import SearchBox from './SearchBox.jsx'
import Tap from './Tap.jsx'

const SEARCH_FROM = 20

/** Options are `{ value, label, detail }`, with more for `optionSearch`. */
export default function OptionList({ title, options, value, onChoose, onClose }) {
  const [query, setQuery] = useState('')
  const { top, bottom } = useSafeAreaInsets()
  const search = useMemo(() => optionSearch(options), [options])
  const shown = search(query)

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
