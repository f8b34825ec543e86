import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32'
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus'
import { createHash } from 'node:crypto'

export type Weighted<T> = readonly (readonly [weight: number, value: T])[]

export function createRandom(seed: string) {
  // Hashed, because neighbouring seeds would otherwise open with nearly the same draws.
  const generator = xoroshiro128plus(createHash('sha1').update(seed).digest().readInt32BE())
  generator.jump()
  const fraction = () => uniformFloat32(generator)
  const between = (min: number, max: number) => min + fraction() * (max - min)
  const int = (min: number, max: number) => Math.floor(between(min, max + 1))

  function pick<T>(values: readonly T[]): T {
    const value = values[int(0, values.length - 1)]
    if (value === undefined) throw new Error('Nothing to pick from')
    return value
  }

  function weighted<T>(options: Weighted<T>): T {
    let remaining = fraction() * options.reduce((sum, [weight]) => sum + weight, 0)
    for (const [weight, value] of options) {
      remaining -= weight
      if (remaining < 0) return value
    }
    throw new Error('Nothing to pick from')
  }

  /** The earlier a value comes, the likelier it is. */
  const pickEarly = <T>(values: readonly T[]) => pick(values.slice(0, int(2, values.length + 1)))

  return { between, int, pick, pickEarly, weighted, chance: (share: number) => fraction() < share }
}

export type Random = ReturnType<typeof createRandom>
