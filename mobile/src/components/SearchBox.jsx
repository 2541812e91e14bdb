// A search input with a button that clears it. Paper's Searchbar shows no focus, and its glass is a dead button.
import { StyleSheet, View } from 'react-native'
import { COLOR, SIZE, SPACE } from '../constants/tokens.js'
import Icon from './Icon.jsx'
import IconButton from './IconButton.jsx'
import InputBox from './InputBox.jsx'

export default function SearchBox({ label, value, onChangeText, ...props }) {
  return (
    <View style={styles.box}>
      <InputBox
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        contentStyle={styles.text}
        {...props}
      />
      <View style={styles.glass}>
        <Icon name="search" color={COLOR.secondary} />
      </View>
      {value !== '' && (
        <IconButton
          icon="x"
          label="Clear search"
          color={COLOR.secondary}
          onPress={() => onChangeText('')}
          style={styles.clear}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  text: { paddingHorizontal: SIZE.target },
  glass: { position: 'absolute', left: SPACE.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: SPACE.xs },
})
