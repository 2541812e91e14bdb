// The CheckIn screen.

export default function CheckInScreen() {
  return null
}
