// The barcodes that tickets carry, by expo-camera's names, with the name that the browser's decoder gives each.
// EAN and UPC are left out, so that a bottle in view is not read at all. `onGoods` marks those that goods carry too.
export const BARCODES = {
  qr: { format: 'QRCode' },
  aztec: { format: 'Aztec' },
  pdf417: { format: 'PDF417' },
  datamatrix: { format: 'DataMatrix', onGoods: true },
  code128: { format: 'Code128', onGoods: true },
}
