// The Settings screen.

export default function SettingsScreen() {
  return null
}
