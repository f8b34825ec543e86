import type { Listed } from './dimension'

export const sizes = ['tiny', 'small', 'medium', 'large'] as const
export type Size = (typeof sizes)[number]

export function sizesOf({ weightKg }: Pick<Listed, 'weightKg'>): Size[] {
  if (weightKg === null) return []
  if (weightKg < 5) return ['tiny', 'small']
  return [weightKg < 10 ? 'small' : weightKg < 25 ? 'medium' : 'large']
}
