const MAX_REMEMBERED = 20_000

/** Remembers a pure function's answers by key, and starts afresh when it is full. */
export function memory<Value>(): (key: string, compute: () => Value) => Value {
  const known = new Map<string, Value>()
  return (key, compute) => {
    let value = known.get(key)
    if (value === undefined) {
      if (known.size >= MAX_REMEMBERED) known.clear()
      known.set(key, (value = compute()))
    }
    return value
  }
}
