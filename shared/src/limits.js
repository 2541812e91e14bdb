// The stated limits. The server refuses what is past them, and the app stays below them.
export const MB = 1024 * 1024

export const LIMITS = {
  ticketsPerEvent: 100_000,
  ticketTypesPerEvent: 200,
  operationsPerRequest: 500,
  registrationsPerRequest: 1000,
  listBytes: 50 * MB,
  photoBytes: 15 * MB,
  nameLength: 200,
  scannedLength: 512,
  priceMinor: 10_000_000_000,
  capacity: 1_000_000,
}
