import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Linking } from 'react-native'
import { answerCalls, MINA } from '@/__tests__/support/account-server'
import { renderInApp } from '@/__tests__/support/render'
import { ProfileHeader } from '@/components/account/ProfileHeader'
import { useSession } from '@/store/account/session'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const exported = { data: { account: [{ nickname: '미나' }] } }
const press = name => fireEvent.press(screen.getByRole('button', { name }))

beforeEach(async () => {
  useSession.setState({ restored: true, member: MINA, token: 'secret' })
  answerCalls({ 'get /me/export': exported })
  await renderInApp(<ProfileHeader />)
})

it("hands the member's data to the share sheet as a JSON file", async () => {
  await press('Download my data')
  await waitFor(() => expect(shareAsync).toHaveBeenCalled())
  await screen.findByRole('button', { name: 'Download my data', busy: false })
  const [uri, options] = shareAsync.mock.lastCall
  expect(JSON.parse(await new File(uri).text())).toEqual(exported)
  expect(options).toEqual({ mimeType: 'application/json', UTI: 'public.json' })
})

it("opens the server's pages in the app's language", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue()
  await press('Privacy policy')
  expect(openURL).toHaveBeenCalledWith('http://localhost:3000/privacy?lang=en')
})
