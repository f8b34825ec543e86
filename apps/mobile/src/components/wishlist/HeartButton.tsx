import type { Animal } from '@adoption/shared'

export function HeartButton(_props: { readonly animal: Animal }) {
  return null
}
