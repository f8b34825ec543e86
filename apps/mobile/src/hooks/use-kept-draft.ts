import { MAX_POST_PHOTOS } from '@adoption/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { useEffect } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { AppState } from 'react-native'
import { draftSchema, type Draft } from '@/lib/post-draft'
import { compressPhoto, interruptedPicks } from '@/lib/uploads/pick'
import { useMember } from '@/store/session'
import { showFailure } from '@/store/toast'

type Form = UseFormReturn<Draft>

async function restore(key: string, { reset, setValue }: Pick<Form, 'reset' | 'setValue'>) {
  const kept = await AsyncStorage.getItem(key)
  if (!kept) return
  const draft = draftSchema.parse(JSON.parse(kept))
  reset(draft, { keepDefaultValues: true })
  await AsyncStorage.removeItem(key)

  const picked = await Promise.all((await interruptedPicks()).map(compressPhoto))
  const photos = [...draft.photos, ...picked.map(uri => ({ uri, onServer: false }))]
  setValue('photos', photos.slice(0, MAX_POST_PHOTOS), { shouldDirty: true })
}

/**
 * Stores the draft while the app is in the background, where the system may end it, as Android does
 * behind its camera. The same form gets it back the next time that it opens.
 */
export function useKeptDraft({ getValues, reset, setValue }: Form, postId = 'new') {
  const memberId = useMember()?.id

  useEffect(() => {
    if (!memberId) return
    const key = `post-draft:${memberId}:${postId}`
    restore(key, { reset, setValue }).catch(showFailure)
    const appState = AppState.addEventListener('change', state => {
      if (state === 'background') void AsyncStorage.setItem(key, JSON.stringify(getValues()))
      if (state === 'active') void AsyncStorage.removeItem(key)
    })
    return () => appState.remove()
  }, [memberId, postId, getValues, reset, setValue])
}
