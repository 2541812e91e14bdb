// This phone's badge size and default printer.
import Card from '../../components/Card.jsx'
import Choices from '../../components/Choices.jsx'
import Copy from '../../components/Copy.jsx'
import Field from '../../components/Field.jsx'
import SelectBox from '../../components/SelectBox.jsx'
import SoftButton from '../../components/SoftButton.jsx'
import { BADGE_SIZES } from '../../constants/badgeSizes.js'
import { useAction } from '../../hooks/useAction.js'
import { useBadgePreferences } from '../../hooks/door/useBadgePreferences.js'
import { choosePrinter, keepsPrinter } from '../../services/printer'

const SIZE_OPTIONS = Object.entries(BADGE_SIZES).map(([value, { label }]) => ({ value, label }))

export default function BadgeSettings() {
  const [preferences, change] = useBadgePreferences()
  const choose = useAction(async () => {
    const printer = await choosePrinter()
    if (printer) change({ printer })
  })
  if (!preferences) return null
  const { size, printer } = preferences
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
    </Card>
  )
}
