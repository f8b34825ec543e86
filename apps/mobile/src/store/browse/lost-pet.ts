import { animalFilterSchema, daySchema } from '@adoption/shared'
import { z } from 'zod'
import type { LostPet } from '@/lib/browse/lost-pet'
import { conform } from '@/lib/network/conform'
import { createStored } from './stored'

const schema = z.object({
  pet: z.object({ looks: animalFilterSchema, district: z.string(), lostOn: daySchema }).nullable(),
})

/** An owner comes back to it for days, so it is kept, apart from the adopter's saved search. */
export const useLostPet = createStored<{ pet: LostPet | null }>('lost-pet', { pet: null }, stored =>
  conform(schema, stored)
)

export const saveLostPet = (pet: LostPet | null) => useLostPet.setState({ pet })
