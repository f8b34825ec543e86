import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { openApp, phone } from './phone'
import { server } from './server'
import { openTab } from './steps'

describe('the list of animals', () => {
  test('does not keep asking for a page that fails, and asks again when the reader returns', async () => {
    const asked = []
    phone.garble = address => {
      if (address.includes('cursor=')) asked.push(address)
      return address.replace('cursor=', 'cursor=broken')
    }
    await openApp()
    const [card] = await screen.findAllByTestId('animal-card')
    await fireEvent.scroll(card, { nativeEvent: { contentOffset: { x: 0, y: 2500 } } })
    await screen.findByRole('button', { name: 'Retry' })

    // Time enough to have asked at each of these. News of a sync is worth another try.
    for (let round = 0; round < 10; round++) await server.call('GET', '/animals')
    const tries = asked.length
    expect(tries).toBeLessThan(5)

    await openTab('Wishlist')
    await openTab('Animals')
    await waitFor(() => expect(asked.length).toBeGreaterThan(tries))
  })
})
