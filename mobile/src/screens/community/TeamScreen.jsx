// The Team screen.

export default function TeamScreen() {
  return null
}
