/** Draws that repeat for the same seed. */
export interface Random {
  /** A whole number from 0 up to, but not including, `bound`. */
  below(bound: number): number
  chance(probability: number): boolean
  pick<Value>(values: readonly Value[]): Value
  uuid(): string
}

export function seededRandom(seed: number): Random {
  // A counter through an integer hash, so that neighbouring seeds give unrelated draws.
  const scramble = (value: number): number => {
    value = Math.imul(value ^ (value >>> 16), 0x21f0aaad)
    value = Math.imul(value ^ (value >>> 15), 0x735a2d97)
    return (value ^ (value >>> 15)) >>> 0
  }
  let counter = scramble(seed + 1)
  const word = (): number => scramble((counter = (counter + 0x9e3779b9) | 0))
  const below = (bound: number): number => Math.floor((word() / 2 ** 32) * bound)
  const hex = (): string => word().toString(16).padStart(8, "0")
  return {
    below,
    chance: (probability) => word() / 2 ** 32 < probability,
    pick: <Value>(values: readonly Value[]) => values[below(values.length)] as Value,
    uuid: () =>
      (hex() + hex() + hex() + hex()).replace(/(.{8})(.{4}).(.{3}).(.{3})/, "$1-$2-4$3-8$4-"),
  }
}
