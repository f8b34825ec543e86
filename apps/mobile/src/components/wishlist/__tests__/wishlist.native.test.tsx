import { MAX_NOTES } from '@adoption/shared'
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics'
import { Profiler } from 'react'
import { BackHandler, Platform } from 'react-native'
import { anAnimal } from '@/__tests__/support/animal'
import { renderInApp } from '@/__tests__/support/render'
import { ToastHost } from '@/components/ui/ToastHost'
import { WishlistScreen } from '@/screens/wishlist/WishlistScreen'
import { keepAnimals } from '@/store/animal/copies'
import { restoreRest } from '@/store/animal/storage/restore'
import { wishlist } from '@/store/wishlist'
import { followHearted } from '@/store/wishlist/animals'
import { notebook } from '@/store/wishlist/notes'
import { HeartButton } from '../HeartButton'

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}))
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}))
jest.mock('@/lib/network/api', () => ({
  ...jest.requireActual('@/lib/network/api'),
  request: async () => ({ items: [], former: [] }),
}))

const Tab = createBottomTabNavigator()
const dog = anAnimal({ noticeNo: 'dog', breedEn: 'Jindo' })
const cat = anAnimal({ noticeNo: 'cat', breedEn: 'Persian' })
const hearts = () => wishlist.store.getState().hearts
const button = name => screen.getByRole('button', { name })

const renderTab = () =>
  renderInApp(
    <>
      <Tab.Navigator>
        <Tab.Screen name="Wishlist" component={WishlistScreen} />
      </Tab.Navigator>
      <ToastHost />
    </>
  )

beforeAll(async () => {
  await restoreRest()
  followHearted(() => {})
})

beforeEach(async () => {
  wishlist.setSession(null)
  await waitFor(() => expect(wishlist.store.getState().loaded).toBe(true))
  wishlist.remove([...hearts().keys()])
})

test("a tap gives a haptic, and renders that animal's hearts and no others", async () => {
  const rendered = []
  await renderInApp(
    [dog, dog, cat].map((animal, index) => (
      <Profiler key={index} id={animal.noticeNo} onRender={id => rendered.push(id)}>
        <HeartButton animal={animal} />
      </Profiler>
    ))
  )
  rendered.length = 0
  await fireEvent.press(screen.getAllByRole('button', { name: 'Add to wishlist' })[0])
  expect(screen.getAllByRole('button', { name: 'Remove from wishlist' })).toHaveLength(2)
  expect(rendered).toEqual(['dog', 'dog'])
  const haptic = Platform.select({ ios: impactAsync, android: performAndroidHapticsAsync })
  expect(haptic).toHaveBeenCalledTimes(1)
})

test("a screen reader's action removes a card, and Undo puts it back with its date", async () => {
  const addedAt = '2026-05-01T00:00:00.000Z'
  wishlist.add([{ animal: dog, addedAt }])
  await renderTab()
  await fireEvent(button(/Jindo/), 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  })
  expect(button('Browse animals')).toBeOnTheScreen()
  await userEvent.press(button('Undo'))
  expect(hearts().get('dog')).toBe(addedAt)

  const adopted = { ...dog, status: 'adopted', updatedAt: '2027-02-01T00:00:00.000Z' }
  await act(() => keepAnimals([adopted]))
  expect(button(/Jindo.*Adopted/)).toBeOnTheScreen()
  expect(screen.getByText('Changed since your last visit')).toBeOnTheScreen()
})

test("a card is one checkbox while animals are chosen, and Android's Back ends that", async () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener')
  wishlist.add([{ animal: dog }, { animal: cat }])
  await renderTab()
  await fireEvent.press(button('Select'))
  expect(screen.queryByRole('button', { name: 'Remove from wishlist' })).toBeNull()
  await fireEvent.press(screen.getAllByRole('checkbox')[0])
  expect(button('Compare')).toBeDisabled()
  await fireEvent.press(screen.getByRole('checkbox', { checked: false }))
  expect(button('Compare')).toBeEnabled()

  if (Platform.OS === 'android') await act(() => listening.mock.lastCall[1]())
  else await fireEvent.press(button('Done'))
  expect(screen.queryByRole('checkbox')).toBeNull()
})

test('"Mark as called" stops at the limit of notes, and says so', async () => {
  const others = Array.from({ length: MAX_NOTES - 2 }, (_, at) => `other-${at}`)
  for (const key of ['noted', ...others]) notebook.edit(key, { texts: ['Sweet'], replaces: [] })
  wishlist.add(['a', 'b', 'noted'].map(noticeNo => ({ animal: anAnimal({ noticeNo }) })))
  await renderTab()
  await fireEvent.press(screen.getByRole('radio', { name: 'By shelter' }))
  await fireEvent.press(button(/^What to say/))
  await fireEvent.press(await screen.findByRole('button', { name: 'Mark as called' }))

  const { notes } = notebook.store.getState()
  expect(notes.size).toBe(MAX_NOTES)
  expect(notes.get('noted')).toEqual({ texts: ['Sweet'], step: 'called' })
  expect(screen.getByText(/^1 animal was not marked.*1,000/)).toBeOnTheScreen()
})
