import type { Post } from '@adoption/shared'
import { zodResolver } from '@hookform/resolvers/zod'
import { randomUUID } from 'expo-crypto'
import { useEffect, useRef, useState } from 'react'
import { useForm } from 'react-hook-form'
import { describeFailure } from '@/i18n'
import { failureCode } from '@/lib/network/api'
import { finishedDraftSchema, type Draft } from '@/lib/feed/post-draft'
import { uploadPhoto } from '@/lib/feed/upload'
import { editPost, publishPost } from './posts'
import { useKeptDraft } from './use-kept-draft'

/** The form of a new post, or of the given one. A failure leaves all of it for another try. */
export function usePostForm(edited?: Post) {
  const form = useForm({
    resolver: zodResolver(finishedDraftSchema),
    mode: 'onChange',
    defaultValues: {
      photos: edited?.imageUrls.map(uri => ({ uri, onServer: true })) ?? [],
      text: edited?.text ?? '',
      linkedNoticeNo: edited?.linkedNoticeNo ?? null,
    },
  })
  const keptDraft = useKeptDraft(form, edited?.id)
  // The same on every try, so the server makes one post however many of them reach it.
  // A kept draft does not carry it: rewritten days later, it would replace a published post.
  const [id] = useState(randomUUID)
  const [uploaded] = useState(() => new Map<string, string[]>())
  const [progress, setProgress] = useState(0)
  const underWay = useRef<AbortController>(null)

  useEffect(() => () => underWay.current?.abort(), [])

  async function save({ photos, ...fields }: Draft, signal: AbortSignal) {
    const imageUrls: string[] = []
    for (const [index, { uri, onServer }] of photos.entries()) {
      const show = (share: number) => setProgress((index + share) / photos.length)
      show(0)
      const urls = onServer ? [uri] : (uploaded.get(uri) ?? (await uploadPhoto(uri, signal, show)))
      uploaded.set(uri, urls)
      imageUrls.push(...urls)
    }
    setProgress(1)
    const content = { ...fields, imageUrls }
    await (edited ? editPost(edited.id, content) : publishPost(id, content))
    keptDraft.forget()
  }

  async function submit(onSaved: () => void) {
    // Two taps can arrive before the button has been drawn as busy.
    if (underWay.current) return
    const { signal } = (underWay.current = new AbortController())
    await form.handleSubmit(async draft => {
      try {
        await save(draft, signal)
        if (!signal.aborted) onSaved()
      } catch (error) {
        if (failureCode(error) === 'unknown_upload') uploaded.clear()
        form.setError('root', { message: describeFailure(error) })
      }
    })()
    underWay.current = null
  }

  return { form, progress, submit }
}
