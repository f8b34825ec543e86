import AsyncStorage from '@react-native-async-storage/async-storage'
import { draftSchema, type Draft } from '@/lib/feed/post-draft'

/** A member has one form for a new post, and one for each post to edit. */
export interface DraftSlot {
  memberId: string
  editedId: string | undefined
}

export const prefixOf = (memberId: string) => `post-draft:${memberId}:`
const keyOf = ({ memberId, editedId = 'new' }: DraftSlot) => prefixOf(memberId) + editedId

export const keepDraft = (slot: DraftSlot, draft: Partial<Draft>) =>
  AsyncStorage.setItem(keyOf(slot), JSON.stringify(draft))

export async function readDraft(slot: DraftSlot) {
  const kept = await AsyncStorage.getItem(keyOf(slot))
  return kept ? draftSchema.partial().parse(JSON.parse(kept)) : null
}

export const forgetDraft = (slot: DraftSlot) => AsyncStorage.removeItem(keyOf(slot))

export async function forgetDraftsOf(memberId: string) {
  for (const key of await AsyncStorage.getAllKeys()) {
    if (key.startsWith(prefixOf(memberId))) await AsyncStorage.removeItem(key)
  }
}
