import { api } from '@adoption/shared'
import { callAsOperator } from '../operator-client'
import { describeComment, describeMember, describePost } from './describe'

/** Prints every page of a list, and answers how many items it had. */
async function printAll<Item>(
  read: (query: { cursor?: string }) => Promise<{ items: Item[]; nextCursor: string | null }>,
  describe: (item: Item) => string[]
) {
  let cursor: string | undefined
  let count = 0
  do {
    const { items, nextCursor } = await read({ cursor })
    for (const item of items) console.log(`${describe(item).join('\n')}\n`)
    count += items.length
    cursor = nextCursor ?? undefined
  } while (cursor)
  return count
}

export async function listReports() {
  const posts = await printAll(query => callAsOperator(api.listReports, { query }), describePost)
  const comments = await printAll(
    query => callAsOperator(api.listReportedComments, { query }),
    describeComment
  )
  console.log(`Posts to review: ${posts}`)
  if (comments > 0)
    console.log(`Comments to review: ${comments}. See \`adoption comments --help\`.`)
}

export async function restorePost(id: string) {
  await callAsOperator(api.restorePost, { params: { id } })
  console.log(`Restored ${id}`)
}

export async function removePost(id: string) {
  await callAsOperator(api.removePost, { params: { id } })
  console.log(`Removed ${id}`)
}

export async function listComments(member: string) {
  const count = await printAll(
    query => callAsOperator(api.listMemberComments, { params: { member }, query }),
    describeComment
  )
  console.log(`Comments: ${count}`)
}

export async function keepComment(id: string) {
  await callAsOperator(api.keepComment, { params: { id } })
  console.log(`Kept ${id}`)
}

export async function removeComment(id: string) {
  await callAsOperator(api.removeComment, { params: { id } })
  console.log(`Removed ${id}`)
}

export async function listSuspended() {
  const { items } = await callAsOperator(api.listSuspended, {})
  for (const member of items) console.log(`${describeMember(member)}, since ${member.suspendedAt}`)
  console.log(`Suspended members: ${items.length}`)
}

export async function suspend(member: string) {
  const standing = await callAsOperator(api.suspendMember, { params: { member } })
  console.log(`Suspended ${describeMember(standing)}`)
}

export async function reinstate(member: string) {
  const standing = await callAsOperator(api.reinstateMember, { params: { member } })
  console.log(`Reinstated ${describeMember(standing)}`)
}
