import { api, type ReportedPost } from '@adoption/shared'
import { Command } from 'commander'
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

async function list() {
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

export function reportsCommand() {
  const reports = new Command('reports').description('review the posts that members reported')
  reports
    .command('list', { isDefault: true })
    .description('list the posts that are hidden or have open reports')
    .action(list)
  reports
    .command('restore <post-id>')
    .description('show a post again and dismiss its reports')
    .action(async (id: string) => {
      await callAsOperator(api.restorePost, { params: { id } })
      console.log(`Restored ${id}`)
    })
  reports
    .command('remove <post-id>')
    .description('delete a post with its comments, likes and photos')
    .action(async (id: string) => {
      await callAsOperator(api.removePost, { params: { id } })
      console.log(`Removed ${id}`)
    })
  return reports
}
