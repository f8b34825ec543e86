import { act, screen } from '@testing-library/react-native'
import { anAnimal } from '@/__tests__/support/animal'
import { retryPhotos } from '@/store/gallery/pulls'
import { CardPhoto } from '../CardPhoto'
import { renderRow } from './row'
import { fail, image, load, photoSet, requested } from './support'

const showCard = first => renderRow(animal => <CardPhoto animal={animal} />, first)

test('a card crops near the top, and does not fade in what the phone has cached', async () => {
  await showCard(anAnimal(photoSet('bori', 1)))
  expect(image('bori/1?w=720').props).toMatchObject({
    contentPosition: { top: '28%', left: '50%' },
    transition: { skipOnCacheHit: 'all' },
  })
})

test('a card tries the cover, then each other photo, then says so', async () => {
  await showCard(anAnimal(photoSet('bori', 3, { coverIndex: 1 })))
  for (const number of [2, 3, 1]) {
    expect(requested()).toEqual([`bori/${number}?w=720`])
    await fail(`bori/${number}?w=720`)
  }
  expect(screen.getByText('Could not load this photo')).toBeOnTheScreen()
})

test("a recycled card drops the last animal's image view", async () => {
  const show = await showCard(anAnimal(photoSet('bori', 2)))
  await fail('bori/1?w=720')
  const before = image('bori/2?w=720')
  await show(anAnimal(photoSet('nabi', 2)))
  expect(requested()).toEqual(['nabi/1?w=720'])
  expect(before).not.toBeOnTheScreen()
})

test('a card that comes back in a recycled row tries its cover again', async () => {
  const bori = anAnimal(photoSet('bori', 2))
  const show = await showCard(bori)
  await fail('bori/1?w=720')
  await show(anAnimal(photoSet('nabi', 2)))
  await show(bori)
  await load('bori/1?w=720')
  expect(requested()).toEqual(['bori/1?w=720'])
})

test('the count leaves out dead photos, which a pull asks for again behind the cover', async () => {
  const count = () => screen.getByTestId('photo-count')
  await showCard(anAnimal(photoSet('bori', 4, { deadIndexes: [3] })))
  expect(count()).toHaveTextContent('3')
  await fail('bori/1?w=720')
  expect(count()).toHaveTextContent('2')
  expect(requested()).toEqual(['bori/2?w=720'])

  const cover = image('bori/2?w=720')
  await act(retryPhotos)
  await fail('bori/1?w=720')
  await load('bori/4?w=720')
  expect(count()).toHaveTextContent('3')
  expect(cover).toBeOnTheScreen()
})
