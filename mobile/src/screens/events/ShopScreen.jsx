// The Shop screen.

export default function ShopScreen() {
  return null
}
