import { MAX_POST_PHOTOS, type Post } from '@adoption/shared'
import { useEffect, useEffectEvent } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { AppState } from 'react-native'
import { changesSince, draftOf, type Draft } from '@/lib/feed/post-draft'
import { compressPhoto, interruptedPicks } from '@/lib/feed/pick'
import { forgetDraft, keepDraft, readDraft, type DraftSlot } from '@/store/feed/kept-drafts'
import { useMember } from '@/store/account/session'
import { showFailure } from '@/store/ui/toast'

/**
 * Stores the draft while the app is in the background, where the system may end it, as Android does
 * behind its camera. The same form gets it back the next time that it opens.
 */
export function useKeptDraft(form: UseFormReturn<Draft>, edited?: Post) {
  const editedId = edited?.id
  const memberId = useMember()?.id
  const { isDirty } = form.formState

  // Only its changes, since another device may edit the rest meanwhile.
  const keep = useEffectEvent(
    (slot: DraftSlot) =>
      isDirty && keepDraft(slot, changesSince([draftOf(edited)], form.getValues()))
  )

  const restore = useEffectEvent(async (slot: DraftSlot) => {
    const draft = await readDraft(slot)
    if (draft) form.reset({ ...form.getValues(), ...draft }, { keepDefaultValues: true })
    await forgetDraft(slot)

    const uris = await Promise.all((await interruptedPicks()).map(compressPhoto))
    if (uris.length === 0) return
    const photos = [...form.getValues('photos'), ...uris.map(uri => ({ uri, onServer: false }))]
    form.setValue('photos', photos.slice(0, MAX_POST_PHOTOS), { shouldDirty: true })
  })

  useEffect(() => {
    if (!memberId) return
    const slot = { memberId, editedId }
    restore(slot).catch(showFailure)
    const appState = AppState.addEventListener('change', state => {
      if (state === 'background') void keep(slot)
      if (state === 'active') void forgetDraft(slot)
    })
    return () => appState.remove()
  }, [memberId, editedId])

  return {
    /** A post can finish saving in the background. */
    forget: () => void (memberId && forgetDraft({ memberId, editedId })),
  }
}
