import { MAX_SHARED_ANIMALS } from '@adoption/shared'
import { fireEvent, screen } from '@testing-library/react-native'
import { Button, Share } from 'react-native'
import { anAnimal } from '@/__tests__/support/animal'
import { renderInApp } from '@/__tests__/support/render'
import { useShareAnimals } from '@/hooks/sharing/use-share'
import { queryClient } from '@/lib/cache/query-client'
import { linking } from '@/navigation/linking'
import { useToast } from '@/store/ui/toast'

jest.mock('expo-linking', () => ({ createURL: () => 'adoption:///' }))

const SERVER = 'https://pets.example'
const fresh = anAnimal({ sharePath: '/a/411322202700002' })
const savedByFirstRelease = anAnimal({ noticeNo: '서울/강남 50%&+-1', sharePath: '' })

function Sharer({ animals }) {
  const share = useShareAnimals()
  return <Button title="Share" onPress={() => share(animals)} />
}

/** The path that the share sheet is given, if it opens. */
async function sharedPath(animals) {
  const sheet = jest.spyOn(Share, 'share').mockClear().mockResolvedValue({ action: 'sharedAction' })
  queryClient.setQueryData(['about'], { publicUrl: SERVER })
  await renderInApp(<Sharer animals={animals} />)
  await fireEvent.press(screen.getByRole('button'))
  return sheet.mock.lastCall?.[0].message.split(`\n${SERVER}`)[1]
}

function opened(path) {
  const [below, { name, params }] = linking.getStateFromPath(path, linking.config).routes
  expect(below.name).toBe('Tabs')
  return [name, params]
}

test.each([
  ['SharedAnimal', [fresh], { code: '411322202700002' }],
  ['AnimalDetail', [savedByFirstRelease], { noticeNo: savedByFirstRelease.noticeNo }],
  [
    'SharedPicks',
    [fresh, savedByFirstRelease],
    { a: ['411322202700002', savedByFirstRelease.noticeNo] },
  ],
])('what one phone shares opens %s on another', async (name, animals, params) => {
  expect(opened(await sharedPath(animals))).toEqual([name, params])
})

test('more than a link holds is refused with the limit', async () => {
  expect(await sharedPath(Array(MAX_SHARED_ANIMALS + 1).fill(fresh))).toBeUndefined()
  expect(JSON.stringify(useToast.getState())).toContain('up to 20 animals')
})

test.each(['/a/', 'a', '/app/pic', '/app/search?q=%ED%9D'])('%s leads to Not found', path => {
  expect(opened(path)[0]).toBe('NotFound')
})
