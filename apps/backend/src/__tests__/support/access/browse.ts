import { animal, anyone } from './callers'

export const browseAccess = {
  'GET /freshness': [anyone(200)],
  'GET /regions': [anyone(200)],
  'GET /animals': [anyone(200)],
  'GET /animals/:noticeNo': [anyone(200), animal],
  'GET /animals/:noticeNo/related': [anyone(200), animal],
  'GET /facets': [anyone(200)],
  'GET /facets/names': [anyone(200)],
  'GET /suggestions': [anyone(200)],
  'GET /counts': [anyone(200)],
  'GET /shared-animals': [anyone(200), () => ({ path: '/shared-animals?a=1' })],
  'GET /photos/:noticeNo/cover.jpg': [anyone(200), animal],
  'GET /photos/:noticeNo/:photoId': [anyone(200), ({ animal }) => ({ path: animal.imageUrls[0] })],
  'POST /animals/lookup': [anyone(200), scene => ({ body: { items: [animal(scene).params] } })],
  'GET /shelters/:id': [anyone(200), ({ animal }) => ({ params: { id: animal.shelterId } })],
}
