// A date box and a time box that open the phone's own pickers: a dialog on Android, in place on iOS.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { Keyboard, Platform, StyleSheet } from 'react-native'
import { formatTime, fromWallTime, toWallTime } from '@organizer/shared/times.js'
import { COLOR } from '../constants/tokens.js'
import { PHONE_ZONE } from '../utils/phoneZone.js'
import Row from './Row.jsx'
import SelectBox from './SelectBox.jsx'

// The pickers work in UTC, which skips and repeats no hour, so any wall time can be chosen and stays as chosen.
const ZONE = 'UTC'
const PARTS = {
  date: { icon: 'calendar', textStyle: 'date', iosDisplay: 'inline' },
  time: { icon: 'clock', textStyle: 'clock', iosDisplay: 'spinner' },
}

export default function DateTimeInput({ label, value, onChange, invalid }) {
  const [openPart, setOpenPart] = useState(null)
  const pickerProps = (mode) => ({
    mode,
    timeZoneName: ZONE,
    value: new Date(fromWallTime(value || toWallTime(Date.now(), PHONE_ZONE), ZONE)),
    onValueChange: (_event, date) => onChange(toWallTime(date.getTime(), ZONE)),
  })

  function open(mode) {
    Keyboard.dismiss()
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...pickerProps(mode), is24Hour: true })
    else setOpenPart(openPart === mode ? null : mode)
  }

  return (
    <>
      <Row wrap>
        {Object.entries(PARTS).map(([mode, { icon, textStyle }]) => (
          <SelectBox
            key={mode}
            label={`${label} ${mode}`}
            text={value ? formatTime(fromWallTime(value, ZONE), ZONE, textStyle) : undefined}
            placeholder="Choose"
            icon={openPart === mode ? 'chevron-up' : icon}
            invalid={invalid}
            onPress={() => open(mode)}
            style={styles[mode]}
          />
        ))}
      </Row>
      {openPart && (
        <DateTimePicker
          key={openPart}
          {...pickerProps(openPart)}
          display={PARTS[openPart].iosDisplay}
          accentColor={COLOR.indigo}
          themeVariant="light"
          style={styles.picker}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  date: { flexGrow: 3, flexBasis: 196 },
  time: { flexGrow: 1, flexBasis: 116 },
  picker: { alignSelf: 'center' },
})
