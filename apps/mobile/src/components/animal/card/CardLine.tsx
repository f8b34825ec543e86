import { use } from 'react'
import type { StyleProp, TextStyle } from 'react-native'
import { Text } from '@/components/ui/Text'
import type { AnimalWords } from '@/hooks/animal/use-animal-words'
import type { ColorName } from '@/theme'
import { CompactCards } from './compact'

interface Props {
  /** Empty ones are left out, and so is a line that has no others. */
  readonly facts: string[]
  readonly color?: ColorName
  readonly strong?: boolean
  readonly lines?: number
  readonly style?: StyleProp<TextStyle>
}

const VARIANTS = {
  compact: { plain: 'caption', strong: 'captionStrong' },
  large: { plain: 'small', strong: 'smallStrong' },
} as const

/** "Mixed-breed dog" already says its type. */
export const typeAndBreed = ({ kind, breed }: AnimalWords) =>
  breed.toLowerCase().split(' ').includes(kind.toLowerCase()) ? [breed] : [kind, breed]

export function CardLine({ facts, color = 'textSecondary', strong, lines, style }: Props) {
  const variant = VARIANTS[use(CompactCards) ? 'compact' : 'large'][strong ? 'strong' : 'plain']
  const text = facts.filter(Boolean).join(' · ')
  if (!text) return null
  return (
    <Text variant={variant} color={color} numberOfLines={lines} style={style}>
      {text}
    </Text>
  )
}
