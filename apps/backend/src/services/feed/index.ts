import type { Context } from '../context'
import type { Accounts } from '../account'
import type { Catalogue } from '../catalogue'
import { createUploads } from '../uploads'
import { admitNickname, createAllowance } from './allowance'
import { createBlocks } from './blocks'
import { createComments } from './comments'
import { createMembers } from './members'
import { createReading } from './reading'
import { createReports } from './reports'
import { createReview } from './review'
import { uncountMember } from './uncount-member'
import { createWriting } from './writing'

export function createFeed(
  context: Context,
  { accounts, catalogue }: { accounts: Accounts; catalogue: Catalogue }
) {
  const uploads = createUploads(context)
  const reading = createReading(context, catalogue)
  const comments = createComments(context)

  accounts.onDelete(async (tx, memberId) => {
    await uncountMember(tx, memberId)
    // Deleting the account leaves its uploads without an owner, which is to say discarded.
    return uploads.removeDiscarded
  })

  return {
    uploads,
    admit: createAllowance(context),
    admitNickname,
    posts: { ...reading, ...createWriting(context, uploads) },
    comments,
    blocks: createBlocks(context),
    reports: createReports(context),
    review: createReview(context, { reading, comments, uploads }),
    members: createMembers(context),
  }
}
