import type { Context } from '../context'
import type { Accounts } from '../account'
import type { Catalogue } from '../catalogue'
import { createUploads } from '../uploads'
import { createAllowance } from './allowance'
import { createComments } from './comments'
import { createModeration } from './moderation'
import { createReading } from './reading'
import { uncountMember } from './uncount-member'
import { createWriting } from './writing'

export function createFeed(
  context: Context,
  { accounts, catalogue }: { accounts: Accounts; catalogue: Catalogue }
) {
  const uploads = createUploads(context)
  const reading = createReading(context, catalogue)

  accounts.onDelete(async (tx, memberId) => {
    await uncountMember(tx, memberId)
    // Deleting the account leaves its uploads without an owner, which is to say discarded.
    return uploads.removeDiscarded
  })

  return {
    uploads,
    admit: createAllowance(context),
    posts: { ...reading, ...createWriting(context, uploads) },
    comments: createComments(context),
    moderation: createModeration(context, reading),
  }
}
