// The DoorHistory screen.

export default function DoorHistoryScreen() {
  return null
}
