// A few seeds of the simulation, and proof that it notices a broken queue. `node scripts/simulate.js` runs many.
import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { simulate } from './simulation/simulate.js'

const SEEDS = [1, 2, 3, 4, 5, 6]

// prettier-ignore
const MUST_HAPPEN = [
  'green', 'undo', 'edit', 'print', 'resent', 'dismissed', 'corrected', 'ticket cancel', 'request dropped',
  'request timedOut', 'request late', 'request loginPage', 'reply lost', 'reply out of order', 'killed while writing',
  'storage full', 'verdict not_saved', 'clock changed', 'session ended', 'member removed', 'left needing attention',
  'server restored', 'colleague signed in', 'same person', 'verdict needs_attention', 'stream message',
]

test('nothing is lost, whatever goes wrong', async () => {
  const happened = new Set()
  for (const seed of SEEDS) for (const [what] of await simulate(seed)) happened.add(what)
  assert.deepEqual(
    MUST_HAPPEN.filter((what) => !happened.has(what)),
    [],
  )
})

test('a seed takes the same steps each time', async () => {
  assert.deepEqual(await simulate(7), await simulate(7))
})

const skipping = (isSkipped) => (storage) => ({
  ...storage,
  setItem: async (key, value) => isSkipped(key) || storage.setItem(key, value),
})
const posting = (post) => (api) => ({ ...api, post: (...call) => post(api, ...call) })

const SABOTAGE = {
  'the queue is not stored': [
    { storage: skipping((key) => key.startsWith('queue/')) },
    /lost an operation|green twice/,
  ],

  'acknowledged operations are not kept': [
    { storage: skipping((key) => key.startsWith('sent/')) },
    /lost an operation/,
  ],

  'an operation leaves the queue without a reply': [
    {
      api: posting((api, path, body, options) =>
        api
          .post(path, body, options)
          .catch(() => ({ results: body.operations.map(({ id }) => ({ id, result: 'recorded' })) })),
      ),
    },
    /lost an operation|green twice/,
  ],

  'a refusal is taken for a success': [
    {
      api: posting(async (api, ...call) => {
        const reply = await api.post(...call)
        return { ...reply, results: reply.results.map((result) => ({ ...result, result: 'recorded' })) }
      }),
    },
    /lost an operation|green twice/,
  ],

  'a print gets a new id each time that it is sent': [
    {
      api: posting(async (api, path, body, options) => {
        const operations = body.operations.map((sent) => (sent.type === 'print' ? { ...sent, id: randomUUID() } : sent))
        const reply = await api.post(path, { ...body, operations }, options)
        return {
          ...reply,
          results: reply.results.map((result, index) => ({ ...result, id: body.operations[index].id })),
        }
      }),
    },
    /lost an operation \(print\)/,
  ],

  'an operation leaves the queue before its ticket is stored': [
    {
      api: posting(async (api, ...call) => {
        const reply = await api.post(...call)
        return { ...reply, results: reply.results.map((result) => ({ ...result, ticket: null })) }
      }),
    },
    /green twice/,
  ],
}

for (const [fault, [sabotage, complaint]] of Object.entries(SABOTAGE)) {
  test(`it fails when ${fault}`, async () => {
    await assert.rejects(async () => {
      for (const seed of SEEDS) await simulate(seed, sabotage)
    }, complaint)
  })
}
