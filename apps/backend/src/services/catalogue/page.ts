import { scoresOf } from '@adoption/shared'
import { byStage, conditionsOf } from '@adoption/shared/filter'
import { answerOf } from './answers'
import { decodeCursor, encodeCursor } from './cursor'
import { firstOf } from './listing/order'
import { select } from './listing/select'
import type { ListQuery, Sources } from './sources'

const PAGE_START = Buffer.from('{"items":[')
const COMMA = Buffer.from(',')

function pageJson(items: Uint8Array[], rest: object) {
  const list = items.flatMap((item, index) => (index === 0 ? [item] : [COMMA, item]))
  return Buffer.concat([PAGE_START, ...list, Buffer.from(`],${JSON.stringify(rest).slice(1)}`)])
}

export async function buildPage({ mirror, records, sceneOf }: Sources, query: ListQuery) {
  const { cursor, limit, sort, q } = query
  const { listing, state } = mirror
  const after = cursor ? decodeCursor(cursor, sort) : undefined
  // The cursor may come from a server that heard of a sync sooner.
  if (after && after.revision > state.revision) await mirror.refresh()
  const scene = sceneOf({ q, today: after?.today ?? query.today })

  const { stage, ...conditions } = conditionsOf(query, scene)
  const { under } = listing.postingsOf(byStage, scene)
  // Every urgent stage lies within `inCare`, so no other animal needs judging.
  const counted =
    query.stage === 'inCare' ? under('inCare') : under('inCare').new_union(under(query.stage))
  const rows = select(listing, scene, Object.values(conditions), counted)
  const urgent = {
    endsSoon: rows.intersection_size(under('endsSoon')),
    noticeEnded: rows.intersection_size(under('noticeEnded')),
    adoptable: rows.intersection_size(under('adoptable')),
  }
  const total = rows.intersection(under(query.stage)).size()
  const positions = firstOf(listing, rows, scoresOf(query, scene), limit + 1, after)

  const last = positions.length > limit ? positions[limit - 1] : undefined
  const revision = after?.revision ?? state.revision
  const nextCursor = last ? encodeCursor({ sort, today: scene.today, revision, ...last }) : null
  const rest = { nextCursor, total, urgent, reading: scene.reading, syncedAt: state.syncedAt }
  const noticeNos = positions.slice(0, limit).map(({ noticeNo }) => noticeNo)
  const found = await records.read(noticeNos)
  const items = noticeNos.flatMap(noticeNo => found.get(noticeNo) ?? [])
  return answerOf(pageJson(items, rest), noticeNos)
}
