// The TicketScanner screen.

export default function TicketScannerScreen() {
  return null
}
