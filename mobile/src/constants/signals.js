// How each verdict colour sounds and feels. `pulses` are milliseconds of vibration and of rest, in turn.
import amber from '../../assets/sounds/amber.wav'
import green from '../../assets/sounds/green.wav'
import red from '../../assets/sounds/red.wav'

export const SIGNALS = {
  green: { sound: green, pulses: [70], haptic: 'success' },
  amber: { sound: amber, pulses: [90, 60, 90, 60, 90], haptic: 'warning' },
  red: { sound: red, pulses: [560], haptic: 'error' },
}
