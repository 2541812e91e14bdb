// The difference between two JSON values of one shape, so that a stream sends only the figures that changed.

const isNested = (value) => typeof value === 'object' && value !== null

/**
 * What turns `before` into `after`, or undefined when they are equal. An object's patch has its changed keys, and an
 * array's has its changed indexes and any new `length`. Any other value is given whole.
 */
export function patchBetween(before, after) {
  if (before === after) return undefined
  if (!isNested(before) || !isNested(after)) return after
  const patch = Array.isArray(after) && after.length !== before.length ? { length: after.length } : {}
  for (const key of Object.keys(after)) {
    const part = patchBetween(before[key], after[key])
    if (part !== undefined) patch[key] = part
  }
  return Object.keys(patch).length > 0 ? patch : undefined
}

/** `value` with a patch applied. Its unchanged parts stay the same objects. */
export function patched(value, patch) {
  if (patch === undefined) return value
  if (!isNested(value) || !isNested(patch)) return patch
  const next = Array.isArray(value) ? [...value] : { ...value }
  for (const key of Object.keys(patch)) next[key] = patched(value[key], patch[key])
  return next
}
