import type { Animal } from '@adoption/shared'
import { useCallback, type ReactNode } from 'react'
import { useTapShield } from '@/components/ui/use-tap-shield'
import { removeWithUndo } from '@/store/wishlist/undo'
import { RemovalContext } from './removal-context'

/** A double tap on a heart inside it removes one animal. */
export function RemovalGuard({ children }: { readonly children: ReactNode }) {
  const { once, shield } = useTapShield()
  const remove = useCallback((animal: Animal) => once(() => removeWithUndo([animal])), [once])

  return (
    <RemovalContext value={remove}>
      {children}
      {shield}
    </RemovalContext>
  )
}
