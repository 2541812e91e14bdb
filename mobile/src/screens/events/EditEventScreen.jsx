// The EditEvent screen.

export default function EditEventScreen() {
  return null
}
