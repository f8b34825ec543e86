import { api } from '@adoption/shared'
import type { Services } from '../services'
import { route } from './route'

export const wishlistRoutes = ({ wishlist }: Services) => [
  route(api.getWishlist, ({ member }) => wishlist.list(member.id)),
  route(api.addToWishlist, ({ member, params, query }) =>
    wishlist.add(member.id, { ...params, ...query })
  ),
  route(api.removeFromWishlist, ({ member, params, query }) =>
    wishlist.remove(member.id, { ...params, ...query })
  ),
  route(api.mergeWishlist, ({ member, body }) => wishlist.merge(member.id, body.items)),
  route(api.listNotes, ({ member }) => wishlist.notes.list(member.id)),
  route(api.editNote, ({ member, params, body }) =>
    wishlist.notes.edit(member.id, { ...params, ...body })
  ),
  route(api.lookUpAnimals, async ({ body }) => ({ items: await wishlist.lookUp(body.items) })),
]
