// The NewEvent screen.

export default function NewEventScreen() {
  return null
}
