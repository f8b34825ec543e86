import { formOf, joinFeed, plainPhoto } from '../feed'
import { anyone, asSecret, members, operatorOnly, ownerOnly, readers } from './callers'

const post = async ({ owner }) => ({ params: { id: (await owner.post()).id } })
const onPost = body => async scene => ({ ...(await post(scene)), body })
const comment = async ({ owner }) => ({ params: await owner.comment(await owner.post()) })
const member = ({ owner }) => ({ params: { member: owner.id } })
const stranger = async ({ server }) => ({ params: { userId: (await joinFeed(server)).id } })

async function ownComment(scene) {
  const { id, postId } = (await comment(scene)).params
  return { params: { id: postId, commentId: id } }
}

export const feedAccess = {
  'POST /media': [
    members(201),
    async () => ({ form: formOf(await plainPhoto().jpeg().toBuffer()) }),
  ],
  'GET /media/:id': [
    anyone(200),
    async ({ owner }) => ({ path: (await owner.post()).imageUrls[0] }),
  ],
  'GET /posts': [readers],
  'GET /me/posts': [members(200), asSecret(({ owner }) => owner.post())],
  'GET /posts/:id': [readers, post],
  'POST /posts': [
    ownerOnly(201, 400),
    async ({ owner }) => ({ body: { imageUrls: [await owner.upload()] } }),
  ],
  'PATCH /posts/:id': [ownerOnly(200, 403), onPost({ text: 'Edited' })],
  'DELETE /posts/:id': [ownerOnly(204, 403), post],
  'POST /posts/:id/like': [members(200), onPost({ liked: true })],
  'GET /posts/:id/comments': [readers, post],
  'POST /posts/:id/comments': [members(201), onPost({ text: 'Lovely' })],
  'DELETE /posts/:id/comments/:commentId': [ownerOnly(204, 403), ownComment],
  'POST /posts/:id/comments/:commentId/report': [
    members(204),
    async scene => ({ ...(await ownComment(scene)), body: { reason: 'spam' } }),
  ],
  'POST /posts/:id/report': [members(204), onPost({ reason: 'spam' })],

  'GET /blocks': [
    members(200),
    asSecret(async ({ server, owner }) => {
      const blocked = await joinFeed(server)
      await owner.block(blocked)
      return blocked
    }),
  ],
  'PUT /blocks/:userId': [members(204), stranger],
  'DELETE /blocks/:userId': [members(204), stranger],

  'GET /operator/reports': [operatorOnly(200)],
  'POST /operator/posts/:id/restore': [operatorOnly(204), post],
  'DELETE /operator/posts/:id': [operatorOnly(204), post],
  'GET /operator/reports/comments': [operatorOnly(200)],
  'POST /operator/comments/:id/keep': [operatorOnly(204), comment],
  'DELETE /operator/comments/:id': [operatorOnly(204), comment],
  'GET /operator/members/:member/comments': [operatorOnly(200), member],
  'GET /operator/suspensions': [operatorOnly(200)],
  'PUT /operator/suspensions/:member': [operatorOnly(200), member],
  'DELETE /operator/suspensions/:member': [operatorOnly(200), member],
}
