// The errors that become `{ reason, message, fields }` replies.
import { describeIssues } from '../../../shared/src/schemas/fields.js'

export class ApiError extends Error {
  /** `details` are further properties of the reply. */
  constructor(status, reason, message, fields, details) {
    super(message)
    Object.assign(this, { status, reason, fields, details })
  }
}

export const unauthorized = (message = 'Sign in again') => new ApiError(401, 'unauthorized', message)
export const forbidden = (message = 'Your role does not allow this') => new ApiError(403, 'forbidden', message)
export const notFound = (what) => new ApiError(404, 'not_found', `${what} not found`)
export const conflict = (reason, message, fields) => new ApiError(409, reason, message, fields)
export const tooLarge = (message) => new ApiError(413, 'too_large', message)
export const invalid = (message, fields) => new ApiError(422, 'invalid', message, fields)
export const tooOften = (message) => new ApiError(429, 'too_often', message)

/** A 422 that blames one field. */
export const invalidField = (field, message) => invalid(message, { [field]: message })

/** The input as the schema reads it. Throws a 422 that names each wrong field. */
export function validate(schema, input) {
  const { data, error } = schema.safeParse(input ?? {})
  if (!error) return data
  const { message, fields } = describeIssues(error)
  throw invalid(message, fields)
}
