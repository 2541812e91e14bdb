// Whether verdicts sound on this phone.
import Card from '../../components/Card.jsx'
import SwitchRow from '../../components/SwitchRow.jsx'
import { useDoorPreferences } from '../../hooks/door/useDoorPreferences.js'

export default function SoundSetting() {
  const [preferences, change] = useDoorPreferences()
  if (!preferences) return null
  return (
    <Card>
      <SwitchRow
        label="Verdict sounds"
        hint="Green, amber and red each have their own. Vibration stays on."
        value={!preferences.muted}
        onChange={(on) => change({ muted: !on })}
      />
    </Card>
  )
}
