import { act, fireEvent, screen } from '@testing-library/react-native'
import { connection } from '@/lib/network/connection'
import { PhotoCarousel } from '../PhotoCarousel'
import { renderRow } from './row'
import { fail, image, load, photoSet, requested, setPage, spokenPosition } from './support'

const showCarousel = first =>
  renderRow(photos => <PhotoCarousel photos={photos} kind="cat" />, first)

const fromPager = (name, nativeEvent) =>
  fireEvent(screen.getByTestId('pager'), name, { nativeEvent })
const select = position => fromPager('pageSelected', { position })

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

test('the pager is moved to stay on its photo when an earlier one is removed', async () => {
  const all = photoSet('bori', 4)
  const show = await showCarousel(all)
  await swipeTo(2)
  await show({ ...all, imageUrls: all.imageUrls.slice(1) })
  await select(1)
  expect(spokenPosition()).toBe('Photo 2 of 3')
  expect(setPage.mock.calls.map(([, page]) => page)).toEqual([1])
})

test('neither a swipe nor a late preview changes a loading view, which iOS would start again', async () => {
  const plainProps = () => JSON.stringify(image('bori/2?w=720').props)
  const show = await showCarousel(photoSet('bori', 2))
  const before = plainProps()
  await swipeTo(1)
  const info = { width: 4, height: 3, preview: 'data:image/webp;base64,' }
  await show(photoSet('bori', 2, { imageInfo: [info, info] }))
  expect(plainProps()).toBe(before)
})

test("offline, a page shows the grid's size that an earlier launch cached", async () => {
  await showCarousel(photoSet('bori', 1))
  await act(() => connection.setState({ deviceOnline: false }))
  await fail('bori/1?w=720')
  await load('bori/1?w=480')
  expect(requested()).toEqual(['bori/1?w=480'])
  await act(() => connection.setState({ deviceOnline: true }))
  await load('bori/1?w=720')
  expect(requested()).toEqual(['bori/1?w=720'])
})
