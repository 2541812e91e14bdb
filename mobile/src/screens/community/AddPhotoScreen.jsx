// The AddPhoto screen.

export default function AddPhotoScreen() {
  return null
}
