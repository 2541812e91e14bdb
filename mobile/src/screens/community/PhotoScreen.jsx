// The Photo screen.

export default function PhotoScreen() {
  return null
}
