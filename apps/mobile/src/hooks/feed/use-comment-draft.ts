import { randomUUID } from 'expo-crypto'
import { useEffect, useRef, useState } from 'react'
import type { Leaving } from '@/hooks/ui/use-discard-guard'
import { queryClient } from '@/lib/cache/query-client'
import { isTemporary } from '@/lib/network/api'
import { withdrawalOf } from '@/store/feed/withdrawals'
import { commentsQuery } from './cache'
import { addComment } from './comments'

const isListed = (postId: string, id?: string) =>
  queryClient
    .getQueryData(commentsQuery(postId).queryKey)
    ?.pages.some(page => page.items.some(comment => comment.id === id))

/** The comment being written. All tries at it share an id, so the server holds at most one. */
export function useCommentDraft(postId: string) {
  const [unsent, setUnsent] = useState(false)
  const [stage, setStage] = useState<Leaving['stage']>('unsent')
  const tried = useRef<{ id: string; withdraw: () => void }>(null)

  // Whoever sees that it arrived after all, and empties the field, goes on to another comment.
  useEffect(() => {
    if (!unsent && isListed(postId, tried.current?.id)) tried.current = null
  }, [postId, unsent])

  async function send(text: string) {
    const id = tried.current?.id ?? randomUUID()
    const call = addComment(postId, { id, text })
    tried.current = { id, withdraw: withdrawalOf(call, postId, id) }
    setStage('sent')
    await call.catch((error: unknown) => {
      if (!isTemporary(error)) setStage(stage)
      throw error
    })
    tried.current = null
    setStage('unsent')
  }

  const leaving: Leaving = { stage, onDiscard: () => tried.current?.withdraw() }
  return { unsent, setUnsent, send, leaving }
}
