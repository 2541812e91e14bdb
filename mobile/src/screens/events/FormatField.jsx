// A field of a react-hook-form form that chooses an event's format from cards.
import { useController } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { FORMATS } from '@organizer/shared/formats.js'
import { COLOR, RADIUS, SHADOW, SPACE } from '../../constants/tokens.js'
import Copy from '../../components/Copy.jsx'
import Field from '../../components/Field.jsx'
import Icon from '../../components/Icon.jsx'
import IconTile from '../../components/IconTile.jsx'
import Tap from '../../components/Tap.jsx'

export default function FormatField({ control, name }) {
  const { field } = useController({ control, name })
  return (
    <Field label="Format">
      <View role="radiogroup" aria-label="Format" style={styles.cards}>
        {Object.entries(FORMATS).map(([value, { label, meaning, icon, gradient }]) => {
          const chosen = value === field.value
          return (
            <Tap
              key={value}
              role="radio"
              label={label}
              accessibilityHint={meaning}
              aria-checked={chosen}
              onPress={() => field.onChange(value)}
              style={[styles.card, chosen && styles.chosen]}
            >
              <IconTile icon={icon} gradient={gradient} size={44} />
              <View style={styles.words}>
                <Copy variant="strong">{label}</Copy>
                <Copy variant="small" quiet>
                  {meaning}
                </Copy>
              </View>
              <Icon
                name={chosen ? 'check-circle' : 'circle'}
                size={22}
                color={chosen ? COLOR.indigo : COLOR.secondary}
              />
            </Tap>
          )
        })}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.snug,
    padding: SPACE.snug,
    borderRadius: RADIUS.lg,
    borderWidth: 2,
    borderColor: COLOR.card,
    backgroundColor: COLOR.card,
    ...SHADOW,
  },
  chosen: { borderColor: COLOR.indigo },
  words: { flex: 1 },
})
