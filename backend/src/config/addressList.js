// A setting that lists e-mail addresses and domains, such as `ada@example.org, example.com`.
import { z } from 'zod'

/** Reads the setting. */
export const addressList = z
  .string()
  .transform((text) => text.toLowerCase().split(/[\s,;]+/))
  .transform((names) => names.filter(Boolean))
  .default([])

/** Whether the list has this address or its domain. */
export function isListed(list, email) {
  const domain = email.split('@').at(-1)
  return [email, domain, `@${domain}`].some((name) => list.includes(name))
}
