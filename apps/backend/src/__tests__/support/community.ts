import { joinFeed } from './feed'

/** Puts something of every kind on a synced server, through its routes. */
export async function populate(server) {
  const author = await joinFeed(server, { nickname: '보리엄마', language: 'ko' })
  const reader = await joinFeed(server, { nickname: 'Sam' })
  const animals = (await server.call('GET', '/animals?limit=3')).body.items
  const keys = animals.map(({ noticeNo }) => encodeURIComponent(noticeNo))
  const regionCode = (await server.call('GET', '/regions')).body.items.find(
    ({ name }) => name === '서울특별시'
  ).code

  for (const key of keys) await author.call('PUT', `/wishlist/${key}?device=phone&sequence=1`)
  await author.call('POST', '/subscriptions', { regionCode, kind: 'all' })
  await author.call('POST', '/device-tokens', { token: 'device-token', platform: 'ios' })
  await reader.call('PATCH', '/alert-prefs', { interestedAlerts: false })
  const text = '집에 왔어요 🐶\n"quotes", \\backslashes\\ and {braces}'
  const post = await author.post({ text, linkedNoticeNo: animals[0].noticeNo })
  const comment = await reader.comment(post)
  await reader.like(post)
  await reader.report(post)

  server.standIn.insertAnimal()
  server.standIn.setStatus(animals[1].displayNoticeNo, 'adopted')
  await server.sync()
  return { author, reader, animals, regionCode, post, comment }
}
