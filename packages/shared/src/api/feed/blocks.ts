import { z } from 'zod'
import { instantSchema, keySchema } from '../common'
import type { Endpoints } from '../endpoint'

const blockedSchema = z.object({
  id: z.string().describe("The member's"),
  nickname: z.string(),
  blockedAt: instantSchema,
})

export type BlockedMember = z.infer<typeof blockedSchema>

const params = z.object({ userId: keySchema })

export const blockApi = {
  listBlocks: {
    method: 'get',
    path: '/blocks',
    summary: 'The members that the caller has blocked, latest first',
    access: 'member',
    response: z.object({ items: z.array(blockedSchema) }),
  },
  blockMember: {
    method: 'put',
    path: '/blocks/:userId',
    summary: "Block a member. Neither then sees the other's posts or comments",
    access: 'member',
    params,
  },
  unblockMember: {
    method: 'delete',
    path: '/blocks/:userId',
    summary: "Lift one's own block of a member",
    access: 'member',
    params,
  },
} satisfies Endpoints
