// What an invite and a change of role accept.
import { z } from 'zod'
import { ROLES } from '../permissions.js'
import { email } from './fields.js'

export const roleSchema = z.object({ role: z.enum(ROLES, 'Choose a role') })
export const inviteSchema = z.object({ email, ...roleSchema.shape })

// As a mail program copies them: `"Doe, Jo" <jo@example.com>` or `Jo Doe <jo@example.com>`.
const WITH_NAME = /(^|[,;\n])(?:"[^"]*"|[^,;\n<>@"])*<([^<>]*)>/g

const addressList = z.string().transform((text, context) => {
  const words = text.replace(WITH_NAME, ' $2 ').match(/[^\s,;]+/g) ?? ['']
  const checked = words.map((word) => email.safeParse(word))
  const wrong = words[checked.findIndex(({ success }) => !success)]
  if (wrong === undefined) return [...new Set(checked.map(({ data }) => data))]
  context.addIssue({
    code: 'custom',
    message: wrong ? `“${wrong}” is not an e-mail address` : 'Enter an e-mail address',
  })
  return z.NEVER
})

/** Several invites at once. `emails` is typed or pasted text, and comes out as a list without repeats. */
export const invitesSchema = z.object({ emails: addressList, ...roleSchema.shape })
