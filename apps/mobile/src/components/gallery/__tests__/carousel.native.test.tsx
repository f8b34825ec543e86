import { act, fireEvent, screen } from '@testing-library/react-native'
import { useEffect, useState } from 'react'
import { anAnimal } from '@/__tests__/support/animal'
import { renderInApp } from '@/__tests__/support/render'
import { connection } from '@/lib/network/connection'
import { CardPhoto } from '../CardPhoto'
import { PhotoCarousel } from '../PhotoCarousel'
import { image, photoSet, requested, setPage, spokenPosition } from './support'

/** Gives a function that hands the same mounted row another item, as FlashList does. */
async function renderRow(draw, first) {
  const row = {}
  function Row() {
    const [item, setItem] = useState(first)
    useEffect(() => void Object.assign(row, { setItem }), [])
    return draw(item)
  }
  await renderInApp(<Row />)
  return item => act(() => row.setItem(item))
}

const showCarousel = first =>
  renderRow(photos => <PhotoCarousel photos={photos} kind="cat" />, first)
const showCard = first => renderRow(animal => <CardPhoto animal={animal} />, first)

const fromPager = (name, nativeEvent) =>
  fireEvent(screen.getByTestId('pager'), name, { nativeEvent })
const select = position => fromPager('pageSelected', { position })
const fail = address => fireEvent(image(address), 'error', { nativeEvent: { error: '502' } })

async function swipeTo(position) {
  await fromPager('pageScrollStateChanged', { pageScrollState: 'dragging' })
  await select(position)
}

beforeEach(() => setPage.mockClear())

test.each([
  ['skips', []],
  ['doubles', [0, 0]],
])('the counter follows a pager that %s its first event', async (_, first) => {
  await showCarousel(photoSet('bori', 4))
  for (const position of first) await select(position)
  expect(screen.getByText('1/4')).toBeOnTheScreen()
  expect(requested()).toEqual(['bori/1?w=720', 'bori/2?w=720'])

  await swipeTo(1)
  await swipeTo(2)
  expect(screen.getByText('3/4')).toBeOnTheScreen()
  expect(requested()).toEqual(['bori/2?w=720', 'bori/3?w=720', 'bori/4?w=720'])
  expect(setPage).not.toHaveBeenCalled()
})

test.each([
  ['reports page 0 first', [0, 1]],
  ['reports nothing', []],
])(
  'page 0 is neither drawn nor counted before a later first page, if the pager %s',
  async (_, first) => {
    await showCarousel(photoSet('bori', 3, { coverIndex: 1 }))
    expect(screen.getByTestId('pager')).toHaveProp('initialPage', 1)
    expect(requested()).not.toContain('bori/1?w=720')
    for (const position of first) {
      await select(position)
      expect(spokenPosition()).toBe('Photo 2 of 3')
    }

    await swipeTo(0)
    expect(spokenPosition()).toBe('Photo 1 of 3')
    expect(requested()).toContain('bori/1?w=720')
  }
)

test('a screen reader pages, up to either end', async () => {
  await showCarousel(photoSet('bori', 2))
  const heard = []
  for (const actionName of ['decrement', 'increment', 'increment']) {
    const counter = screen.getByRole('adjustable')
    await fireEvent(counter, 'accessibilityAction', { nativeEvent: { actionName } })
    heard.push(spokenPosition())
  }
  expect(heard).toEqual(['Photo 1 of 2', 'Photo 2 of 2', 'Photo 2 of 2'])
  expect(setPage.mock.calls.map(([, page]) => page)).toEqual([1])
})

test('a carousel keeps its page when photos come and go, but not when it is recycled', async () => {
  const show = await showCarousel(photoSet('bori', 3))
  await swipeTo(2)
  await show(photoSet('bori', 4))
  expect(spokenPosition()).toBe('Photo 3 of 4')
  await show(photoSet('bori', 2))
  expect(spokenPosition()).toBe('Photo 2 of 2')
  await show(photoSet('nabi', 3))
  expect(spokenPosition()).toBe('Photo 1 of 3')
  await show(photoSet('kong', 0))
  expect(screen.getByTestId('placeholder-cat')).toHaveTextContent('No photo yet')
})

test('a failed page offers Retry and leaves its neighbour', async () => {
  await showCarousel(photoSet('bori', 2))
  await fail('bori/1?w=720')
  expect(requested()).toEqual(['bori/2?w=720'])
  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }))
  expect(requested()).toEqual(['bori/1?w=720', 'bori/2?w=720'])
})

test('the page that stands in for a failed cover stays when the connection returns', async () => {
  await showCarousel(photoSet('bori', 2))
  await fail('bori/1?w=720')
  for (const deviceOnline of [false, true]) await act(() => connection.setState({ deviceOnline }))
  expect(requested()).toContain('bori/1?w=720')
  expect(spokenPosition()).toBe('Photo 2 of 2')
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
  const show = await showCard(anAnimal(photoSet('bori', 2, { noticeNo: 'bori' })))
  await fail('bori/1?w=720')
  const before = image('bori/2?w=720')
  await show(anAnimal(photoSet('nabi', 2, { noticeNo: 'nabi' })))
  expect(requested()).toEqual(['nabi/1?w=720'])
  expect(before).not.toBeOnTheScreen()
})

test('a card that comes back in a recycled row tries its cover again', async () => {
  const bori = anAnimal(photoSet('bori', 2, { noticeNo: 'bori' }))
  const show = await showCard(bori)
  await fail('bori/1?w=720')
  await show(anAnimal(photoSet('nabi', 2, { noticeNo: 'nabi' })))
  await show(bori)
  expect(requested()).toEqual(['bori/1?w=720'])
})
