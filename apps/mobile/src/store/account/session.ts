import { api, type Language, type Profile, type SignedIn } from '@adoption/shared'
import { create } from 'zustand'
import { i18n } from '@/i18n'
import { failureCode, request, setCredentials } from '@/lib/network/api'
import { createListeners } from '@/lib/platform/listeners'
import { readSession, writeSession } from '@/lib/account/stored-session'
import { showToast } from '@/store/ui/toast'

interface Session {
  /** False until the device's storage is read. After that, no member means a guest. */
  restored: boolean
  member: Profile | null
  token: string | null
  /** The server turned the last token down, and nobody has signed in since. */
  refused: boolean
}

const GUEST: Session = { restored: true, member: null, token: null, refused: false }

export const useSession = create<Session>(() => ({ ...GUEST, restored: false }))

export const useMember = () => useSession(session => session.member)

/** Hears of a sign-in, a sign-out, and a member restored at launch. Returns how to stop. */
export const onMemberChange = (listener: (member: Profile | null) => void) =>
  useSession.subscribe(({ member }, before) => {
    if (member?.id !== before.member?.id) listener(member)
  })

const deletions = createListeners<[memberId: string]>()

/** Hears that this device deleted the account, just after it became a guest's. */
export const onAccountDeleted = deletions.add

const abandoned = new Set<string>()
let restoring: Promise<void> | undefined
let tokenBeingDeleted: string | null = null

async function change(next: Partial<Session>) {
  useSession.setState(next)
  const { token, member } = useSession.getState()
  const current = token && member ? { token, member } : null
  await writeSession({ current, abandoned: [...abandoned] }).catch(() =>
    showToast(i18n.t('account.notSaved'))
  )
}

/** Reads the stored session, with no network. It reads once, or again after a failure. */
export function restoreSession() {
  restoring ??= readSession().then(
    stored => {
      for (const token of stored.abandoned) abandoned.add(token)
      if (!useSession.getState().member) useSession.setState({ restored: true, ...stored.current })
    },
    () => {
      restoring = undefined
      useSession.setState({ restored: true })
    }
  )
  return restoring
}

/** Takes on what another browser window has stored, so that this one never writes over it. */
export async function followOtherWindow() {
  const stored = await readSession()
  abandoned.clear()
  for (const token of stored.abandoned) abandoned.add(token)
  useSession.setState({ ...GUEST, ...stored.current })
}

export function startSession({ token, user }: SignedIn) {
  const replaced = useSession.getState().token
  if (replaced) abandoned.add(replaced)
  return change({ ...GUEST, token, member: user })
}

export function refuseToken(token: string) {
  const inUse = token === useSession.getState().token && token !== tokenBeingDeleted
  if (inUse) void change({ ...GUEST, refused: true })
}

setCredentials({ token: () => useSession.getState().token, onRefused: refuseToken })

/** Tells the server of each sign-out that it has not confirmed yet. */
export async function sendSignOuts() {
  for (const token of [...abandoned]) {
    const ended = await request(api.signOut, {}, { token }).then(
      () => true,
      error => failureCode(error) === 'unauthorized'
    )
    if (ended && abandoned.delete(token)) await change({})
  }
}

/** Takes effect on the device at once, also offline. */
export async function signOut() {
  const { token } = useSession.getState()
  if (token) abandoned.add(token)
  await change(GUEST)
  await sendSignOuts()
}

export async function updateProfile(body: { nickname: string } | { language: Language }) {
  const { id, nickname, language } = await request(api.updateMe, { body })
  // The answer's other field may be older than what a call beside this one has set.
  const saved = 'nickname' in body ? { nickname } : { language }
  const { member } = useSession.getState()
  if (member?.id === id) await change({ member: { ...member, ...saved } })
}

/** Picks up what another device changed. */
export async function refreshProfile() {
  const { member } = useSession.getState()
  if (!member) return
  const fresh = await request(api.getMe, {})
  const differs = fresh.nickname !== member.nickname || fresh.language !== member.language
  if (differs && useSession.getState().member === member) await change({ member: fresh })
}

export async function deleteAccount() {
  const { member, token } = useSession.getState()
  if (!member) return
  // The socket can be refused before the answer arrives, which is no reason to ask for a sign-in.
  tokenBeingDeleted = token
  try {
    await request(api.deleteMe, {})
  } catch (error) {
    tokenBeingDeleted = null
    if (token && failureCode(error) === 'unauthorized') refuseToken(token)
    throw error
  }
  await change(GUEST)
  deletions.tell(member.id)
}
