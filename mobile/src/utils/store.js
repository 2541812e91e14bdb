// A value that tells its subscribers when it changes, in the shape that `useSyncExternalStore` reads.

/** A store of one object. `set` merges fields into a new copy, unless none of them differs. */
export function createStore(initial) {
  let state = initial
  const listeners = new Set()
  return {
    get: () => state,
    set(fields) {
      if (Object.keys(fields).every((name) => fields[name] === state[name])) return
      state = { ...state, ...fields }
      for (const listener of listeners) listener(state)
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
