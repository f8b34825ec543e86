import type { Animal } from '@adoption/shared'
import type { Related } from '@/hooks/animal/use-related'

export interface RelatedProps {
  readonly animal: Animal
  readonly related: Related
}
