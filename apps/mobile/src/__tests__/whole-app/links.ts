import { screen } from '@testing-library/react-native'
import { endApp, followLink, openApp, runBackgroundCheck } from './phone'
import { server } from './server'
import { animalRoute, expectAboveTabs, openAsMember, press } from './steps'

describe('an incoming link', () => {
  let animal, links
  beforeAll(async () => {
    animal = (await server.call('GET', '/animals')).items[0]
    const path = `app/animals/${encodeURIComponent(animal.noticeNo)}`
    const origin = await server.url()
    links = {
      scheme: `adoption://${path}`,
      web: `${origin}/${path}`,
      short: origin + animal.sharePath,
    }
  })

  test.each(['scheme', 'web', 'short'])(
    'in its %s form starts the app on the animal',
    async form => {
      await followLink(links[form])
      expect(await screen.findByText(animal.displayNoticeNo)).toBeOnTheScreen()
      await press('Back')
      await expectAboveTabs()
    }
  )

  test('opens in the running app, and not again with the next launch', async () => {
    await openApp()
    await followLink(links.short)
    await expectAboveTabs(animalRoute(animal))
    await endApp()
    await openApp()
    await expectAboveTabs()
  })

  test('opens in a process that was started for the background check', async () => {
    await openAsMember()
    await endApp()
    await runBackgroundCheck()
    await followLink(links.scheme)
    await expectAboveTabs(animalRoute(animal))
  })

  test('that is cut short says so', async () => {
    await followLink('adoption://app/animals/%EC%84')
    await expectAboveTabs({ name: 'NotFound' })
  })
})
