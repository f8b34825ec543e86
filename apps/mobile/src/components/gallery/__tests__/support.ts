import { fireEvent, screen } from '@testing-library/react-native'
import { Commands } from 'react-native-pager-view/lib/commonjs/PagerViewNativeComponent'
import { loadedUrls } from '@/lib/gallery/substitutes'
import { useDeadPhotos } from '@/store/gallery/dead-photos'

// A slow photo's spinner must not appear between two steps of a test.
jest.useFakeTimers()

beforeEach(() => {
  loadedUrls.clear()
  useDeadPhotos.setState(new Map(), true)
})

/** The pager's command to its native view, which Jest does not have. */
export const setPage = jest.spyOn(Commands, 'setPageWithoutAnimation').mockImplementation()

export const photoSet = (name, count, more) => ({
  noticeNo: name,
  imageUrls: Array.from({ length: count }, (_, index) => `/photos/${name}/${index + 1}`),
  imageInfo: Array(count).fill(null),
  ...more,
})

const images = () => screen.container.queryAll(({ props }) => props.source?.[0]?.uri)

/** What is being shown or loaded, such as `bori/2?w=720`. */
export const requested = () =>
  images().map(({ props }) => props.source[0].uri.replace('http://localhost:3000/photos/', ''))

export const image = address => images()[requested().indexOf(address)]

export const fail = address => fireEvent(image(address), 'error', { nativeEvent: { error: '502' } })

export const load = address =>
  fireEvent(image(address), 'load', { nativeEvent: { source: { width: 720, height: 540 } } })

export const spokenPosition = () =>
  screen.getAllByRole('adjustable', { name: 'Photos' }).at(-1).props.accessibilityValue.text
