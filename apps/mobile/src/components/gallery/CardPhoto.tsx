import type { Animal } from '@adoption/shared'

/** Fills the card's photo frame, inside its button: it holds no control of its own. */
export function CardPhoto(_props: { readonly animal: Animal }) {
  return null
}
