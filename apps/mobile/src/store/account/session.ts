import { api, type Profile, type SignedIn } from '@adoption/shared'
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
  /** After an `unanswered` deletion, a refused token means that the account is gone. */
  deletion: 'asking' | 'unanswered' | null
}

const GUEST: Session = { restored: true, member: null, token: null, refused: false, deletion: null }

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

export async function changeSession(next: Partial<Session>) {
  useSession.setState(next)
  const { token, member, deletion } = useSession.getState()
  // An answer that is awaited now will never reach a relaunched app.
  const current =
    token && member ? { token, member, deletion: deletion && ('unanswered' as const) } : null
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
  return changeSession({ ...GUEST, token, member: user })
}

export async function leaveDeletedAccount(memberId: string) {
  if (useSession.getState().member?.id === memberId) await changeSession(GUEST)
  deletions.tell(memberId)
}

export function refuseToken(refusedToken: string) {
  const { member, token, deletion } = useSession.getState()
  // A deletion ends the socket before its answer arrives, which is no reason to ask for a sign-in.
  if (!member || token !== refusedToken || deletion === 'asking') return
  if (deletion === 'unanswered') void leaveDeletedAccount(member.id)
  else void changeSession({ ...GUEST, refused: true })
}

setCredentials({ token: () => useSession.getState().token, onRefused: refuseToken })

/** Tells the server of each sign-out that it has not confirmed yet. */
export async function sendSignOuts() {
  for (const token of [...abandoned]) {
    const ended = await request(api.signOut, {}, { token }).then(
      () => true,
      error => failureCode(error) === 'unauthorized'
    )
    if (ended && abandoned.delete(token)) await changeSession({})
  }
}

/** Takes effect on the device at once, also offline. */
export async function signOut() {
  const { token } = useSession.getState()
  if (token) abandoned.add(token)
  await changeSession(GUEST)
  await sendSignOuts()
}
