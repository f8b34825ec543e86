import { fireEvent, screen } from '@testing-library/react-native'
import { app, openApp } from './phone'
import { server } from './server'
import { callsTo } from './steps'

describe('the list of animals', () => {
  test('asks once for a page that the server refuses, and then waits for Retry', async () => {
    await openApp()
    app.network.alter = address => address.replace('cursor=', 'cursor=broken')
    const [card] = await screen.findAllByTestId('animal-card')
    await fireEvent.scroll(card, { nativeEvent: { contentOffset: { x: 0, y: 2500 } } })
    await screen.findByRole('button', { name: 'Retry' })

    // Time enough for the app to have asked again.
    for (let round = 0; round < 10; round++) await server.call('GET', '/animals')
    expect(callsTo('get /animals').filter(({ status }) => status === 400)).toHaveLength(1)
  })
})
