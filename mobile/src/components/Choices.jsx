// A few options as chips, of which one is chosen. Paper's Chip neither wraps a label nor says that it is checked.
import { StyleSheet } from 'react-native'
import { COLOR, RADIUS, SIZE, SPACE } from '../constants/tokens.js'
import Copy from './Copy.jsx'
import Row from './Row.jsx'
import Tap from './Tap.jsx'

/** Options are `{ value, label }`. `label` names the group for screen readers. */
export default function Choices({ label, options, value, onChange, wrap = true }) {
  return (
    <Row wrap={wrap} role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const chosen = option.value === value
        return (
          <Tap
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.chip, chosen && styles.chosen]}
          >
            <Copy variant="label" color={chosen ? COLOR.onAccent : COLOR.ink}>
              {option.label}
            </Copy>
          </Tap>
        )
      })}
    </Row>
  )
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZE.target,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: COLOR.outline,
    backgroundColor: COLOR.card,
  },
  chosen: { borderColor: COLOR.indigo, backgroundColor: COLOR.indigo },
})
