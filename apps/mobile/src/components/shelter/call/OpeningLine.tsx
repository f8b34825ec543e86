import type { Shelter } from '@adoption/shared'
import Clock from 'lucide-react-native/icons/clock'
import { Note } from '@/components/ui/Note'
import { useOpening } from '@/hooks/shelter/use-opening'

export function OpeningLine({ shelter }: { readonly shelter: Shelter }) {
  const opening = useOpening(shelter)
  if (!opening) return null
  return (
    <Note
      testID="opening"
      icon={Clock}
      variant="smallStrong"
      color={opening.isOpen ? 'success' : 'text'}
      text={opening.text}
    />
  )
}
