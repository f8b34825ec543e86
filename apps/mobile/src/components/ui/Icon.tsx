import type { LucideIcon } from 'lucide-react-native'
import { memo } from 'react'
import { useColors, type ColorName } from '@/theme'

interface Props {
  readonly icon: LucideIcon
  readonly size?: number
  readonly color?: ColorName
  readonly filled?: boolean
}

/** Decoration only: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ icon: Glyph, size = 20, color = 'text', filled }: Props) {
  const ink = useColors()[color]
  return <Glyph aria-hidden size={size} color={ink} fill={filled ? ink : 'none'} style={rigid} />
})

const rigid = { flexShrink: 0 }
