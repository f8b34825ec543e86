import { z } from 'zod'
import { createStored } from './stored'

export const cardSizes = ['compact', 'large'] as const

const schema = z.object({ size: z.enum(cardSizes) })

export const useCardSize = createStored<z.infer<typeof schema>>(
  'card-size',
  { size: 'compact' },
  stored => schema.safeParse(stored).data
)

export const chooseCardSize = (size: (typeof cardSizes)[number]) => useCardSize.setState({ size })
