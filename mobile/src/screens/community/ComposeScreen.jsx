// The Compose screen.

export default function ComposeScreen() {
  return null
}
