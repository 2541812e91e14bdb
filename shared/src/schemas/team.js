// What an invite and a change of role accept.
import { z } from 'zod'
import { ROLES } from '../permissions.js'
import { email } from './fields.js'

export const roleSchema = z.object({ role: z.enum(ROLES, 'Choose a role') })
export const inviteSchema = z.object({ email, ...roleSchema.shape })
