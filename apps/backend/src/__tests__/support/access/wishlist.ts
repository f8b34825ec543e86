import { animal, members } from './callers'

export const wishlistAccess = {
  'GET /wishlist': [
    members(200),
    async ({ owner, animal: { noticeNo } }) => {
      await owner.call('PUT', `/wishlist/${encodeURIComponent(noticeNo)}`)
      return { secret: noticeNo }
    },
  ],
  'PUT /wishlist/:noticeNo': [members(200), animal],
  'DELETE /wishlist/:noticeNo': [members(200), animal],
  'GET /notes': [
    members(200),
    async ({ owner, animal: { noticeNo } }) => {
      const secret = 'Ask about the cough'
      await owner.call('PATCH', `/notes/${encodeURIComponent(noticeNo)}`, { texts: [secret] })
      return { secret }
    },
  ],
  'PATCH /notes/:noticeNo': [
    members(200),
    scene => ({ ...animal(scene), body: { step: 'called' } }),
  ],
  'POST /wishlist/merge': [members(200), scene => ({ body: { items: [animal(scene).params] } })],
}
