import { animalSchema, api, daySchema, syncedAtSchema } from '@adoption/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { z } from 'zod'
import { conform } from '@/lib/network/conform'
import type { Copy } from '../copies'
import type { Listing } from '../list/listings'

const PREFIX = 'animals.'

/** The saved search's listing and its first cards: all that the first screen waits for. */
export const FRONT = `${PREFIX}front`
export const LISTINGS = `${PREFIX}listings`
export const shelfKey = (number: number) => `${PREFIX}shelf.${number}`

export const isEntry = (key: string) => key.startsWith(PREFIX)
export const isShelf = (key: string) => key.startsWith(`${PREFIX}shelf.`)

export interface Entry {
  copies: Copy[]
  listings: (Listing & { query: string })[]
}

const copySchema = z.object({
  animal: animalSchema,
  syncedAt: syncedAtSchema,
  seenStatus: animalSchema.shape.status.optional(),
  seenMoves: z.int().optional(),
})

const listingSchema = api.listAnimals.response
  .omit({ items: true, nextCursor: true })
  .extend({ query: z.string(), noticeNos: z.array(z.string()), day: daySchema })

const entrySchema = z.object({ copies: z.array(copySchema), listings: z.array(listingSchema) })

/** What cannot be read counts as missing, since the server has it all. */
export async function readEntry(key: string): Promise<Entry | undefined> {
  try {
    return conform(entrySchema, JSON.parse((await AsyncStorage.getItem(key)) ?? ''))
  } catch {
    return undefined
  }
}

export const writeEntry = (key: string, entry: Partial<Entry>) =>
  AsyncStorage.setItem(key, JSON.stringify({ copies: [], listings: [], ...entry }))
