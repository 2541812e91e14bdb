// What sign-in and the profile accept.
import { z } from 'zod'
import { email, line } from './fields.js'

export const SIGN_IN_CODE_LENGTH = 6

export const codeRequestSchema = z.object({ email })
export const verifySchema = z.object({ email, code: line('Enter the code', 20) })
export const profileSchema = z.object({ displayName: line('Enter your name') })
