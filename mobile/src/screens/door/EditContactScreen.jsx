// The EditContact screen.

export default function EditContactScreen() {
  return null
}
