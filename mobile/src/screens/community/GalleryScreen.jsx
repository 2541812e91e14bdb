// The Gallery screen.

export default function GalleryScreen() {
  return null
}
