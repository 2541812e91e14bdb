// The white card of shortcuts that overlaps a hero.
import { StyleSheet } from 'react-native'
import { SPACE } from '../../constants/tokens.js'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import IconTile from '../../components/IconTile.jsx'
import Tap from '../../components/Tap.jsx'

/** Shortcuts are `{ label, icon, tone, onPress }`. */
export default function Shortcuts({ shortcuts }) {
  return (
    <Card style={styles.card}>
      {shortcuts.map(({ label, icon, tone, onPress }) => (
        <Tap key={label} label={label} onPress={onPress} style={styles.shortcut}>
          <IconTile icon={icon} tone={tone} size={44} />
          <Copy variant="tag" center>
            {label}
          </Copy>
        </Tap>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, paddingHorizontal: SPACE.xs, paddingVertical: SPACE.sm },
  shortcut: { flexGrow: 1, minWidth: 68, alignItems: 'center', gap: SPACE.close, paddingVertical: SPACE.close },
})
