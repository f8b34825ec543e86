import { profileSchema } from '@adoption/shared'
import { z } from 'zod'
import { readSecret, writeSecret } from '@/lib/platform/secret-storage'

export const SESSION_KEY = 'session'

const { email, provider, agreedAt } = profileSchema.shape

/** A copy from an earlier release lacks these, and a later server may name another provider. */
const memberSchema = profileSchema.extend({
  email: email.catch(null),
  provider: provider.catch(null),
  agreedAt: agreedAt.catch(null),
})

const storedSchema = z.object({
  version: z.literal(1),
  current: z
    .object({
      token: z.string(),
      member: memberSchema,
      deletion: z.literal('unanswered').nullable().default(null),
    })
    .nullable(),
  /** Tokens that were signed out here, until the server has ended them too. */
  abandoned: z.array(z.string()),
})

type StoredSession = Omit<z.infer<typeof storedSchema>, 'version'>

/** Rejects when the storage is out of reach. A value that makes no sense is a guest's. */
export async function readSession(): Promise<StoredSession> {
  const text = await readSecret(SESSION_KEY)
  try {
    return storedSchema.parse(JSON.parse(text ?? ''))
  } catch {
    return { current: null, abandoned: [] }
  }
}

let lastWrite: Promise<unknown> = Promise.resolve()

/** Writes land in the order of the calls, so a sign-out is never undone by an earlier write. */
export function writeSession(session: StoredSession) {
  const text = JSON.stringify({ version: 1, ...session })
  const write = lastWrite.then(() => writeSecret(SESSION_KEY, text))
  lastWrite = write.catch(() => {})
  return write
}
