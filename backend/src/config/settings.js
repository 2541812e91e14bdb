// The server's settings, read from the environment.
import path from 'node:path'
import { z } from 'zod'
import { MB } from '../../../shared/src/limits.js'
import { addressList } from './addressList.js'
import { findLanAddress } from './lan.js'

const amount = (fallback) => z.coerce.number('must be a whole number').int().min(0).default(fallback)

// Express takes a number of proxies, or their addresses.
function proxySetting(text) {
  if (/^(false|off|0)$/i.test(text)) return false
  if (/^(true|on)$/i.test(text)) return 1
  return /^\d+$/.test(text) ? Number(text) : text
}

const proxyAddress = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
])
const isProxySetting = (value) =>
  typeof value !== 'string' || value.split(',').every((address) => proxyAddress.safeParse(address.trim()).success)

const schema = z.object({
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(8080),
  HOST: z.string().optional(),
  LAN: z.union([z.ipv4(), z.stringbool()], 'must be on, off or this computer’s address').default(false),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z.url({ protocol: /^(mysql|mariadb)$/, error: 'must start with mysql://' }).optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must start with https:// or http://' })
    .regex(/^[^?#@]*$/, 'must have no ?, # or @, since links are added to it')
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }).optional(),
  MAIL_FROM: z.string().optional(),
  BULK_MAIL_OWNERS: addressList,
  SIGN_IN_ALLOWED: addressList,
  QUOTA_EVENTS: amount(1000),
  QUOTA_TICKETS: amount(300_000),
  QUOTA_PHOTOS: amount(10_000),
  DISK_RESERVE_MB: amount(500),
  PUSH_SENDER: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .transform(proxySetting)
    .refine(isProxySetting, 'must be off, the number of proxies, or their addresses')
    .default(false),
})

/** The settings in `env`. Throws an error that names each wrong one. */
export function readSettings(env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value))
  const { data, error } = schema.safeParse(given)
  if (error) throw new Error(error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`).join('\n'))
  const lan = data.LAN === true ? findLanAddress() : data.LAN
  if (lan && data.HOST !== lan && /^(localhost|127\.[\d.]+|::1)$/.test(data.HOST))
    throw new Error(`HOST: no phone can reach ${data.HOST}. Leave HOST out to serve the Wi-Fi at ${lan}.`)
  return {
    port: data.PORT,
    host: data.HOST ?? (lan || '127.0.0.1'),
    lan,
    dataDir: path.resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL?.replace(/\/+$/, ''),
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM ?? `no-reply@${new URL(data.PUBLIC_URL ?? 'http://localhost').hostname}`,
    bulkMailOwners: data.BULK_MAIL_OWNERS,
    signInAllowed: data.SIGN_IN_ALLOWED,
    quotas: { events: data.QUOTA_EVENTS, tickets: data.QUOTA_TICKETS, photos: data.QUOTA_PHOTOS },
    diskReserve: data.DISK_RESERVE_MB * MB,
    pushSender: data.PUSH_SENDER,
    trustProxy: data.TRUST_PROXY,
  }
}
