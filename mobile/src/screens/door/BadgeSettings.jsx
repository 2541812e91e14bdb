// This phone's badge size and default printer, and whether a check-in prints.
import Card from '../../components/Card.jsx'
import Choices from '../../components/Choices.jsx'
import Copy from '../../components/Copy.jsx'
import Field from '../../components/Field.jsx'
import SelectBox from '../../components/SelectBox.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import SwitchRow from '../../components/SwitchRow.jsx'
import { BADGE_SIZES } from '../../constants/badgeSizes.js'
import { useAction } from '../../hooks/useAction.js'
import { useDoorPreferences } from '../../hooks/door/useDoorPreferences.js'
import { choosePrinter, keepsPrinter } from '../../services/printer'

const SIZE_OPTIONS = Object.entries(BADGE_SIZES).map(([value, { label }]) => ({ value, label }))

export default function BadgeSettings() {
  const [preferences, change] = useDoorPreferences()
  const choose = useAction(async () => {
    const printer = await choosePrinter()
    if (printer) change({ printer })
  })
  if (!preferences) return null
  const { size, printer, printAfterCheckIn } = preferences
  return (
    <Card>
      <Field label="Badge size on this phone">
        <Choices
          label="Badge size"
          options={SIZE_OPTIONS}
          value={size}
          onChange={(chosen) => change({ size: chosen })}
        />
      </Field>
      <Field label="Default badge printer">
        {keepsPrinter ? (
          <SelectBox
            label="Default badge printer"
            icon="printer"
            text={printer?.name}
            placeholder="Ask each time"
            onPress={choose.onPress}
          />
        ) : (
          <Copy variant="small" quiet>
            On this device, the print dialog picks the printer and its paper.
          </Copy>
        )}
        {printer && <SoftButton label="Ask each time" ground="none" onPress={() => change({ printer: null })} />}
      </Field>
      <SwitchRow
        label="Print after check-in"
        hint="A green verdict on this phone opens printing at once, with no preview."
        value={printAfterCheckIn}
        onChange={(on) => change({ printAfterCheckIn: on })}
      />
    </Card>
  )
}
