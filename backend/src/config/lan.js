// Serving a venue's Wi-Fi from a laptop: its address there, and a certificate for that address.
import { X509Certificate } from 'node:crypto'
import fs from 'node:fs'
import os from 'node:os'
import { DAY } from '../../../shared/src/times.js'

// Apple's systems refuse a certificate that lasts more than 825 days.
const LIFETIME = 800 * DAY
const RENEW_BEFORE = 14 * DAY
// Containers, virtual machines and VPNs have addresses that no phone reaches.
const NOT_THE_WIFI = /^(docker|br-|bridge|veth|virbr|vmnet|vbox|virtualbox|vmware|u?tun|tap|wg|tailscale|zt)/i

/** This computer's address on the local network. Throws where it has none, or several to choose from. */
export function findLanAddress(interfaces = os.networkInterfaces()) {
  const found = Object.entries(interfaces).flatMap(([name, addresses]) =>
    addresses
      .filter(({ family, internal, address }) => family === 'IPv4' && !internal && !address.startsWith('169.254.'))
      .flatMap(({ address }) => (NOT_THE_WIFI.test(name) ? [] : { name, address })),
  )
  if (found.length === 1) return found[0].address
  if (found.length === 0) throw new Error('LAN: this computer is on no network. Join the Wi-Fi that the phones are on.')
  const choices = found.map(({ name, address }) => `LAN=${address} (${name})`).join(' or ')
  throw new Error(`LAN: this computer is on several networks. Name the one that the phones are on: ${choices}`)
}

function serves(pem, address) {
  const certificate = new X509Certificate(pem)
  return certificate.checkIP(address) && Date.parse(certificate.validTo) - Date.now() > RENEW_BEFORE
}

/** The key and certificate in `file`, as one PEM text. They are kept while they fit, since phones ask anew for others. */
export async function loadCertificate(file, address) {
  const kept = fs.existsSync(file) && fs.readFileSync(file, 'utf8')
  if (kept && serves(kept, address)) return kept
  const { generate } = await import('selfsigned')
  const made = await generate([{ name: 'commonName', value: `Event Organizer Check at ${address}` }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notBeforeDate: new Date(Date.now() - DAY),
    notAfterDate: new Date(Date.now() + LIFETIME),
    extensions: [
      { name: 'basicConstraints', cA: false },
      { name: 'keyUsage', digitalSignature: true, critical: true },
      { name: 'extKeyUsage', serverAuth: true },
      { name: 'subjectAltName', altNames: [{ type: 7, ip: address }] },
    ],
  })
  const pem = `${made.cert}\n${made.private}`
  fs.writeFileSync(file, pem, { mode: 0o600, flush: true })
  return pem
}
