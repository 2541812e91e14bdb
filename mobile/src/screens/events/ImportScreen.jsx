// The Import screen.

export default function ImportScreen() {
  return null
}
