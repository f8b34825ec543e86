import type { Post } from '@adoption/shared'
import { zodResolver } from '@hookform/resolvers/zod'
import { randomUUID } from 'expo-crypto'
import { useEffect, useRef, useState } from 'react'
import { useForm } from 'react-hook-form'
import type { Leaving } from '@/hooks/ui/use-discard-guard'
import { describeFailure, i18n } from '@/i18n'
import { failureCode, isTemporary } from '@/lib/network/api'
import { draftOf, finishedDraftSchema, type Draft } from '@/lib/feed/post-draft'
import { withdrawalOf } from '@/store/feed/withdrawals'
import { publishPost } from './posts'
import { useKeptDraft } from './use-kept-draft'
import { usePhotoUploads } from './use-photo-uploads'
import { usePostEdit } from './use-post-edit'

/** The form of a new post, or of the given one. A failure leaves all of it for another try. */
export function usePostForm(edited?: Post) {
  const form = useForm({
    resolver: zodResolver(finishedDraftSchema),
    mode: 'onChange',
    defaultValues: draftOf(edited),
  })
  const keptDraft = useKeptDraft(form, edited)
  const edit = usePostEdit(edited)
  const { progress, uploadAll, forgetUploads } = usePhotoUploads()
  // The same on every try, so the server makes one post however many of them reach it.
  // A kept draft does not carry it: rewritten days later, it would replace a published post.
  const [id] = useState(randomUUID)
  const [stage, setStage] = useState<Leaving['stage']>('unsent')
  const underWay = useRef<AbortController>(null)
  const withdraw = useRef<() => void>(null)

  useEffect(() => () => underWay.current?.abort(), [])

  /** Answers whether it was saved. */
  async function save(draft: Draft, signal: AbortSignal) {
    const merged = await edit?.mergedPhotos(draft)
    if (merged) {
      form.setValue('photos', merged, { shouldDirty: true })
      form.setError('root', { message: i18n.t('feed.compose.changedElsewhere') })
      return false
    }
    const { photos, ...fields } = draft
    const content = { ...fields, imageUrls: await uploadAll(photos, signal) }
    if (signal.aborted) return false

    const call = edit ? edit.save(content) : publishPost(id, content, signal)
    if (!edit) withdraw.current = withdrawalOf(call, id)
    setStage(edit ? 'sentEdit' : 'sent')
    await call
    keptDraft.forget()
    return true
  }

  async function submit(onSaved: () => void) {
    // Two taps can arrive before the button has been drawn as busy.
    if (underWay.current) return
    const { signal } = (underWay.current = new AbortController())
    await form.handleSubmit(async draft => {
      try {
        if ((await save(draft, signal)) && !signal.aborted) onSaved()
      } catch (error) {
        if (failureCode(error) === 'unknown_upload') forgetUploads()
        if (!isTemporary(error)) setStage(stage)
        form.setError('root', { message: describeFailure(error) })
      }
    })()
    underWay.current = null
  }

  function onDiscard() {
    underWay.current?.abort()
    withdraw.current?.()
  }

  return { form, progress, submit, leaving: { stage, onDiscard } }
}
