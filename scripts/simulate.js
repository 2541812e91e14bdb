// Runs the door's seeded simulation many times: node scripts/simulate.js [count] [firstSeed]
import { simulate } from '../mobile/test/door/simulation/simulate.js'

const SHOWN_STEPS = 30

const [count = 100, firstSeed = 1] = process.argv.slice(2).map(Number)
if (!Number.isInteger(count) || count < 1 || !Number.isInteger(firstSeed)) {
  console.error('Usage: node scripts/simulate.js [count] [firstSeed]')
  process.exit(2)
}

const totals = new Map()
const failed = []
for (let seed = firstSeed; seed < firstSeed + count; seed++) {
  try {
    for (const [what] of await simulate(seed)) totals.set(what, (totals.get(what) ?? 0) + 1)
  } catch (error) {
    failed.push(seed)
    console.error(`Seed ${seed} failed: ${error.message}`)
    if (count > 1) continue
    const steps = (error.trace ?? []).slice(-SHOWN_STEPS).map((step) => step.join('  '))
    console.error([error.stack, 'Its last steps:', ...steps].join('\n'))
  }
}

for (const what of [...totals.keys()].sort()) console.log(`${String(totals.get(what)).padStart(8)}  ${what}`)
console.log(`${count - failed.length} of ${count} seeds passed, from seed ${firstSeed}.`)
if (failed.length > 0) {
  console.log(`Run one again with: node scripts/simulate.js 1 ${failed[0]}`)
  process.exitCode = 1
}
