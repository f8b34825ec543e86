import type { Post, PostChanges } from '@adoption/shared'
import { useState } from 'react'
import { changesSince, draftOf, mergePhotos, type Draft } from '@/lib/feed/post-draft'
import { editPost, fetchPost } from './posts'

function startEdit(post: Post) {
  /** All that the form has seen of the post or sent to it, any of which the server may hold. */
  const versions: PostChanges[] = [post]

  return {
    /** Changed photos replace all, so this answers them with another device's changes, if any. */
    async mergedPhotos(draft: Draft) {
      if (!changesSince([draftOf(post)], draft).photos) return null
      const known = versions.flatMap(({ imageUrls = [] }) => imageUrls)
      const { imageUrls } = await fetchPost(post.id)
      versions.push({ imageUrls })
      return mergePhotos(draft.photos, known, imageUrls)
    },

    async save(content: PostChanges) {
      const changes = changesSince(versions, content)
      versions.push(changes)
      if (Object.keys(changes).length > 0) await editPost(post.id, changes)
    },
  }
}

/** Sends only what this form changed, so that what other devices changed stays. */
export const usePostEdit = (post?: Post) => useState(() => post && startEdit(post))[0]
