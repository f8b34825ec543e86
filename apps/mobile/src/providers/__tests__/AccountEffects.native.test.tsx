import AsyncStorage from '@react-native-async-storage/async-storage'
import { dehydrate, hydrate, useQuery } from '@tanstack/react-query'
import { act, screen, waitFor } from '@testing-library/react-native'
import { Text } from 'react-native'
import { answerCalls, MINA } from '@/__tests__/support/account-server'
import { renderInApp } from '@/__tests__/support/render'
import { queryClient } from '@/lib/cache/query-client'
import { keepDraft } from '@/store/feed/kept-drafts'
import { deleteAccount } from '@/store/account/deletion'
import { useMember, useSession } from '@/store/account/session'
import { AccountEffects } from '../AccountEffects'

jest.mock('@/lib/network/socket', () => ({
  ...jest.requireActual('@/lib/network/socket'),
  keepSocketOpen: () => () => {},
}))

const fetchInbox = jest.fn(async () => `Inbox of ${useSession.getState().member.id}`)

function Inbox() {
  const enabled = Boolean(useMember())
  const { data } = useQuery({ queryKey: ['member', 'inbox'], queryFn: fetchInbox, enabled })
  return <Text>{data ?? 'Nothing'}</Text>
}

const become = member => useSession.setState({ restored: true, member, token: member?.id ?? null })

async function launchAs(member) {
  const saved = dehydrate(queryClient)
  queryClient.clear()
  hydrate(queryClient, saved)
  become(member)
  return renderInApp(
    <>
      <Inbox />
      <AccountEffects />
    </>
  )
}

let app
beforeEach(async () => {
  answerCalls({})
  queryClient.clear()
  app = await launchAs(MINA)
  await screen.findByText('Inbox of mina')
  fetchInbox.mockClear()
})

it('shows nothing of a member after sign-out, and asks for nothing', async () => {
  await act(() => become(null))
  expect(screen.getByText('Nothing')).toBeOnTheScreen()
  expect(fetchInbox).not.toHaveBeenCalled()
})

it("fetches the next member's data", async () => {
  await act(() => become({ ...MINA, id: 'jun' }))
  expect(await screen.findByText('Inbox of jun')).toBeOnTheScreen()
})

it('keeps the saved data for the same member at relaunch', async () => {
  await app.unmount()
  await launchAs(MINA)
  expect(screen.getByText('Inbox of mina')).toBeOnTheScreen()
  expect(fetchInbox).not.toHaveBeenCalled()
})

it('drops the saved data when the app was killed just after sign-out', async () => {
  await app.unmount()
  await launchAs(null)
  expect(await screen.findByText('Nothing')).toBeOnTheScreen()
})

it("deletes a member's kept drafts with the account, and nobody else's", async () => {
  answerCalls({ 'delete /me': {} })
  await keepDraft({ memberId: 'mina' }, {})
  await keepDraft({ memberId: 'mina', editedId: 'first' }, {})
  await keepDraft({ memberId: 'jun' }, {})
  await act(deleteAccount)
  const drafts = async () => (await AsyncStorage.getAllKeys()).filter(key => /draft/.test(key))
  await waitFor(async () => expect(await drafts()).toEqual(['post-draft:jun:new']))
})
