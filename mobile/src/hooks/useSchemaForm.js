// A react-hook-form form that a zod schema checks, and that shows the server's refusals under their fields.
import { zodResolver } from '@hookform/resolvers/zod'
import { useRef } from 'react'
import { get, useForm } from 'react-hook-form'

/**
 * Gives `useForm`'s result with `submit`, `busy` and `failure`. `submit()` checks the fields and calls `onValid`
 * with the schema's output. If that throws, each of the error's `fields` shows under the form's field of that
 * name, and anything else is `failure`, a message for a red Callout.
 */
export function useSchemaForm({ schema, onValid, ...options }) {
  const form = useForm({ resolver: zodResolver(schema), ...options })
  const { errors, isSubmitting } = form.formState
  const submitting = useRef(false)

  async function save(values) {
    try {
      await onValid(values)
    } catch (error) {
      const shown = Object.entries(error.fields ?? {}).filter(
        ([name]) => typeof get(form.getValues(), name) === 'string',
      )
      for (const [name, message] of shown) form.setError(name, { message }, { shouldFocus: true })
      if (shown.length === 0) form.setError('root', { message: error.message })
    }
  }

  async function submit() {
    if (submitting.current) return
    submitting.current = true
    await form.handleSubmit(save)()
    submitting.current = false
  }

  return { ...form, submit, busy: isSubmitting, failure: errors.root?.message }
}
