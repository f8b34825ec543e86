import type { Comment, MemberStanding, Report, ReportedPost } from '@adoption/shared'
import { printable } from '../printable'

const quote = (text: string | null) => printable(JSON.stringify(text))

export const describeMember = ({ id, nickname }: Omit<MemberStanding, 'suspendedAt'>) =>
  `${quote(nickname)} (${id})`

const writtenLines = ({ authorId, authorNickname, createdAt, text }: Comment | ReportedPost) => [
  `  Author  ${describeMember({ id: authorId, nickname: authorNickname })}, ${createdAt}`,
  `  Text    ${quote(text)}`,
]

const reportLines = ({ reason, reporterNickname, original }: Report) => [
  `  Report  ${quote(reason)} from ${quote(reporterNickname)}`,
  ...(original ? [`    Text when reported   ${quote(original.text)}`] : []),
  ...(original?.photoLinks ?? []).map(link => `    Photo when reported  ${link}`),
]

export const describePost = (post: ReportedPost) => [
  `${post.id}  ${post.hidden ? 'hidden' : 'visible'}`,
  ...writtenLines(post),
  ...post.photoLinks.map(link => `  Photo   ${link}`),
  ...post.reports.flatMap(reportLines),
]

export const describeComment = ({ reports = [], ...comment }: Comment & { reports?: Report[] }) => [
  `${comment.id}  comment on ${comment.postId}`,
  ...writtenLines(comment),
  ...reports.flatMap(reportLines),
]
