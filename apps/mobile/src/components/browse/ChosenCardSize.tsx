import type { ReactNode } from 'react'
import { CompactCards } from '@/components/animal/card/compact'
import { useCardSize } from '@/store/browse/card-size'
import { useLargeText } from '@/theme'

/** Gives the cards inside the size that the reader chose. Large text needs large cards. */
export function ChosenCardSize({ children }: { readonly children: ReactNode }) {
  const largeText = useLargeText()
  const compact = useCardSize(({ size }) => size === 'compact')
  return <CompactCards value={compact && !largeText}>{children}</CompactCards>
}
