import { formOf, plainPhoto } from '../feed'
import { anyone, asSecret, members, operatorOnly, ownerOnly, readers } from './callers'

const post = async ({ owner }) => ({ params: { id: (await owner.post()).id } })
const onPost = body => async scene => ({ ...(await post(scene)), body })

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
  'DELETE /posts/:id/comments/:commentId': [
    ownerOnly(204, 403),
    async ({ owner, other }) => {
      const { id, postId } = await owner.comment(await other.post())
      return { params: { id: postId, commentId: id } }
    },
  ],
  'POST /posts/:id/report': [members(204), onPost({ reason: 'spam' })],

  'GET /operator/reports': [operatorOnly(200)],
  'POST /operator/posts/:id/restore': [operatorOnly(204), post],
  'DELETE /operator/posts/:id': [operatorOnly(204), post],
}
