import { api, type Profile, type ProfileChanges } from '@adoption/shared'
import { shallow } from 'zustand/shallow'
import { request } from '@/lib/network/api'
import { changeSession, useSession } from './session'

export const mayWrite = ({ nickname, agreedAt }: Profile) => Boolean(nickname && agreedAt)

export async function updateProfile(body: ProfileChanges) {
  const { id, nickname, language, agreedAt } = await request(api.updateMe, { body })
  // The answer's other fields may be older than what a call beside this one has set.
  const saved = {
    ...(body.nickname && { nickname }),
    ...(body.language && { language }),
    ...(body.agreed && { agreedAt }),
  }
  const { member } = useSession.getState()
  if (member?.id === id) await changeSession({ member: { ...member, ...saved } })
}

/** Picks up what another device changed, and learns that an unanswered deletion did not happen. */
export async function refreshProfile(): Promise<void> {
  const before = useSession.getState()
  if (!before.member || before.deletion === 'asking') return
  const member = await request(api.getMe, {})
  // The answer may be older than what changed meanwhile.
  if (useSession.getState() !== before) return refreshProfile()
  if (before.deletion || !shallow(member, before.member)) {
    await changeSession({ member, deletion: null })
  }
}
