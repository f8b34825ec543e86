import { api, type ReportedPost } from '@adoption/shared'
import { callAsOperator } from './operator-client'
import { printable } from './printable'

const quote = (text: string) => printable(JSON.stringify(text))

const describe = (post: ReportedPost) =>
  [
    `${post.id}  ${post.hidden ? 'hidden' : 'visible'}`,
    `  Author  ${quote(post.authorNickname)}, ${post.createdAt}`,
    `  Text    ${quote(post.text)}`,
    ...post.photoLinks.map(link => `  Photo   ${link}`),
    ...post.reports.map(
      ({ reporterNickname, reason }) => `  Report  ${quote(reason)} from ${quote(reporterNickname)}`
    ),
  ].join('\n')

export async function listReports() {
  let cursor: string | undefined
  let count = 0
  do {
    const { items, nextCursor } = await callAsOperator(api.listReports, { query: { cursor } })
    for (const post of items) console.log(`${describe(post)}\n`)
    count += items.length
    cursor = nextCursor ?? undefined
  } while (cursor)
  console.log(`Posts to review: ${count}`)
}

export async function restorePost(id: string) {
  await callAsOperator(api.restorePost, { params: { id } })
  console.log(`Restored ${id}`)
}

export async function removePost(id: string) {
  await callAsOperator(api.removePost, { params: { id } })
  console.log(`Removed ${id}`)
}
