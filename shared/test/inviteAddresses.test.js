// The addresses of several invites, as people type or paste them.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { invitesSchema } from '../src/schemas/team.js'

const read = (emails) => invitesSchema.safeParse({ emails, role: 'admin' })

test('any mix of separators, names and capitals gives each address once, in order', () => {
  const address = fc.stringMatching(/^[a-z][a-z0-9+'_-]{0,8}$/).map((name) => `${name}@example.com`)
  const written = fc.constantFrom(
    (email) => email,
    (email) => ` ${email.toUpperCase()} `,
    (email) => `<${email}>`,
    (email) => `Jo van Dijk <${email}>`,
    (email) => `"Dijk, Jo; @home" <${email}>`,
  )
  const entries = fc.array(fc.tuple(address, written, fc.constantFrom(',', ', ', '; ', '\n', '\r\n', ',\n\n')), {
    minLength: 1,
  })
  const property = fc.property(entries, (list) => {
    const text = list.map(([email, write, separator]) => write(email) + separator).join('')
    assert.deepEqual(read(text).data?.emails, [...new Set(list.map(([email]) => email))])
  })
  fc.assert(property, { seed: 9 })
})

test('a word that is no address is named, and no address is dropped beside it', () => {
  const messageFor = (text) => read(text).error.issues[0].message
  assert.equal(messageFor(' ,\n'), 'Enter an e-mail address')
  assert.equal(messageFor('a@example.com b@example'), '“b@example” is not an e-mail address')
  assert.equal(messageFor('a@example.com Jo <b@example.com>'), '“Jo” is not an e-mail address')
})
